import { useTranslation } from 'react-i18next';
import { useSyncDescription } from '../../hooks/sync/useSyncStatus.js';
import { translateError } from '../../i18n/i18n.js';
import { listEnteredValues } from '../../utils/enteredValues.js';
import {
  AppText,
  Card,
  confirmAction,
  PillButton,
  Row,
  Stack,
} from '../index.js';

export const RefusedWriteCard = ({ write, onRetry, onDiscard }) => {
  const { t } = useTranslation('sync');
  const description = useSyncDescription(write.type);
  const { code, fields, record } = write.refusal;
  const reasons = [...new Set(fields ? Object.values(fields) : [code])].map(
    translateError,
  );
  const typedValues = listEnteredValues(write.body, description);

  const confirmDiscard = async () => {
    if (
      await confirmAction({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('actions.discard'),
        isDestructive: true,
      })
    ) {
      await onDiscard();
    }
  };

  return (
    <Card>
      <Stack gap="xs">
        <AppText variant="label" tone="secondary">
          {t(`effects.${write.effect}`)}
        </AppText>
        {description && record ? (
          <AppText variant="cardTitle">
            {description.describeRecord(record)}
          </AppText>
        ) : null}
        <AppText tone="danger">{reasons.join(' ')}</AppText>
      </Stack>
      {typedValues.length > 0 ? (
        <Stack gap="xs">
          <AppText variant="label" tone="secondary">
            {t('typedValues')}
          </AppText>
          <AppText selectable>{typedValues.join('\n')}</AppText>
        </Stack>
      ) : null}
      <Row>
        <PillButton
          isFlexible
          size="small"
          variant="danger"
          label={t('actions.discard')}
          onPress={confirmDiscard}
        />
        <PillButton
          isFlexible
          size="small"
          variant="dark"
          label={t('actions.retry')}
          onPress={onRetry}
        />
      </Row>
    </Card>
  );
};
