import { formatRand } from '@hoofspoor/shared/money.js';
import { useTranslation } from 'react-i18next';
import { validate as isUuid } from 'uuid';
import { useExtensions } from '../../hooks/useExtensions.js';
import { translateError } from '../../i18n/i18n.js';
import { formatDate } from '../../utils/format.js';
import {
  AppText,
  Card,
  confirmAction,
  PillButton,
  Row,
  Stack,
} from '../index.js';

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}(T[\d:.]+Z)?$/;
const ENUM_PATTERN = /^[a-z_]+$/;

/** Lists what the user typed, leaving out ids and choices from fixed lists. */
const listTypedValues = patch =>
  Object.entries(patch).flatMap(([field, value]) => {
    if (typeof value === 'number' && field.endsWith('Cents')) {
      return [formatRand(value)];
    }
    if (
      typeof value !== 'string' ||
      isUuid(value) ||
      ENUM_PATTERN.test(value)
    ) {
      return [];
    }
    return [ISO_DATE_PATTERN.test(value) ? formatDate(value) : value];
  });

const pickSentFields = ({ patch, body }) =>
  Object.fromEntries(Object.entries(patch).filter(([field]) => field in body));

export const RefusedWriteCard = ({ write, onRetry, onDiscard }) => {
  const { t } = useTranslation('sync');
  const description = useExtensions('sync.descriptions').find(
    ({ recordType }) => recordType.name === write.type,
  );
  const { code, fields, record } = write.refusal;
  const reasons = [...new Set(fields ? Object.values(fields) : [code])].map(
    translateError,
  );
  const typedValues = listTypedValues(pickSentFields(write));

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
