import { useTranslation } from 'react-i18next';
import { ChipsField, SelectField } from '../index.js';
import { HorseAvatar } from './HorseAvatar.js';

const MAX_CHIP_COUNT = 6;

/** Picks from `horses`: with one tap among a few, or from a searchable sheet. */
export const HorseField = ({ horses, name = 'horseId', ...fieldProps }) => {
  const { t } = useTranslation('horses');
  const options = horses.map(horse => ({
    value: horse.id,
    label: horse.name,
    leading: <HorseAvatar horse={horse} size={36} />,
  }));
  const Field =
    horses.length > 0 && horses.length <= MAX_CHIP_COUNT
      ? ChipsField
      : SelectField;
  return (
    <Field
      name={name}
      label={t('labels.horse')}
      options={options}
      emptyMessage={t('noneToChoose')}
      {...fieldProps}
    />
  );
};
