import {
  AHS_RULES,
  INFLUENZA_RULES,
} from '@hoofspoor/shared/health/vaccinations.js';
import { useNavigation } from '@react-navigation/native';
import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';
import { useVaccinationWarnings } from '../../hooks/health/useHealthRecords.js';
import { formatDate, formatMonth } from '../../utils/format.js';
import { AppText, Banner, Section } from '../index.js';

/** Compares the horse's recorded vaccinations with the published rules on `date`. */
export const VaccinationCheck = ({ horse, date }) => {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const { warnings, isLoading } = useVaccinationWarnings(horse.id, date);

  if (isLoading) {
    return null;
  }
  return (
    <Section
      title={t('check.title')}
      actionLabel={t('check.records')}
      onAction={() =>
        navigation.navigate('Health', {
          horseId: horse.id,
          kind: 'vaccination',
        })
      }
    >
      {warnings.map(warning => (
        <Banner
          key={warning.code}
          tone="warning"
          title={t(`check.${warning.code}.title`)}
          message={t(`check.${warning.code}.message`, {
            ...INFLUENZA_RULES,
            minBottleIntervalDays: AHS_RULES.minBottleIntervalDays,
            year: warning.year,
            date: warning.date && formatDate(warning.date),
          })}
        />
      ))}
      {warnings.length === 0 ? (
        <Banner icon={Syringe} message={t('check.noWarnings')} />
      ) : null}
      <AppText variant="caption" tone="secondary">
        {t('check.disclaimer', {
          influenzaMonth: formatMonth(INFLUENZA_RULES.publishedMonth),
          ahsMonth: formatMonth(AHS_RULES.publishedMonth),
        })}
      </AppText>
    </Section>
  );
};
