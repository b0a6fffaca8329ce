import { VACCINATION_CHECKS } from '@hoofspoor/shared/livery.js';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../index.js';

export const VaccinationCheckField = () => {
  const { t } = useTranslation('livery');
  return (
    <SegmentedField
      name="vaccinationCheck"
      label={t('vaccination.label')}
      options={VACCINATION_CHECKS.map(value => ({
        value,
        label: t(`vaccination.${value}`),
      }))}
    />
  );
};
