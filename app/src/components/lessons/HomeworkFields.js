import { MAX_TASK_COUNT } from '@hoofspoor/shared/lessonReports.js';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import {
  IconButton,
  PillButton,
  Row,
  Section,
  Stack,
  TextField,
} from '../index.js';

export const HomeworkFields = () => {
  const { t } = useTranslation('lessons');
  const { fields, append, remove } = useFieldArray({ name: 'homework' });

  return (
    <Section title={t('homework.title')}>
      {fields.map((field, index) => (
        <Row key={field.id} gap="xs">
          <Stack isFlexible>
            <TextField
              name={`homework.${index}.text`}
              label={t('homework.task', { number: index + 1 })}
            />
          </Stack>
          <IconButton
            icon={X}
            variant="plain"
            size="small"
            label={t('homework.removeTask', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      {fields.length < MAX_TASK_COUNT ? (
        <Row isWrapping>
          <PillButton
            variant="secondary"
            size="small"
            icon={Plus}
            label={t('homework.addTask')}
            onPress={() =>
              append({ id: createUuid(), text: '', exerciseId: null })
            }
          />
        </Row>
      ) : null}
    </Section>
  );
};
