import { useTranslation } from 'react-i18next';
import { usePackingList } from '../../hooks/outings/usePackingList.js';
import { AppText, ProgressBar, Stack } from '../index.js';

export const PackingProgress = ({ outing }) => {
  const { t } = useTranslation('outings');
  const { items, packedCount } = usePackingList(outing);
  return (
    <Stack gap="sm">
      <AppText variant="detail" tone="secondary">
        {t('packing.progress', { packedCount, itemCount: items.length })}
      </AppText>
      <ProgressBar
        progress={packedCount / items.length}
        label={t('packing.title')}
        tone={packedCount === items.length ? 'success' : 'accent'}
      />
    </Stack>
  );
};
