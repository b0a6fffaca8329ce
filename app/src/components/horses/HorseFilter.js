import { useTranslation } from 'react-i18next';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { FilterChips } from '../index.js';

/** `value` is a horse id, or null for all. Hidden when there is nothing to choose. */
export const HorseFilter = ({ value, onChange }) => {
  const { t } = useTranslation('horses');
  const { horses } = useHorses();
  if (horses.length < 2) {
    return null;
  }
  const options = [
    { value: null, label: t('allHorses') },
    ...horses.map(horse => ({ value: horse.id, label: horse.name })),
  ];
  return (
    <FilterChips
      label={t('labels.horse')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
};
