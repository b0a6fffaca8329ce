import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useSetItemChecked } from '../../hooks/outings/usePackingList.js';
import { formatPackingItem } from '../../utils/outingText.js';
import { CheckRow, IconButton, useAsyncAction } from '../index.js';

export const PackingItemRow = ({ item, onEdit }) => {
  const { t } = useTranslation('outings');
  const { guardAction } = useFeatureGate('outings');
  const { runAction: setItemChecked } = useAsyncAction(useSetItemChecked());
  return (
    <CheckRow
      title={formatPackingItem(item)}
      isChecked={item.isChecked}
      isStruckWhenChecked
      onChange={guardAction(isChecked => setItemChecked(item, isChecked))}
      trailing={
        item.templateKey ? null : (
          <IconButton
            icon={Pencil}
            size="small"
            variant="plain"
            label={t('packing.editLabel', { label: item.label })}
            onPress={onEdit}
          />
        )
      }
    />
  );
};
