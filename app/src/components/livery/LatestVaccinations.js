import { healthRecordType } from '@hoofspoor/shared/health/records.js';
import { useNavigation } from '@react-navigation/native';
import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/data/useRecords.js';
import { useSastToday } from '../../hooks/useToday.js';
import { formatDate } from '../../utils/format.js';
import { ListGroup, ListRow } from '../index.js';

const CHECKED_DISEASES = ['influenza', 'ahs'];

/** The latest dose against each disease that a yard checks; a tap records one. */
export const LatestVaccinations = ({ horseId }) => {
  const { t } = useTranslation('livery');
  const navigation = useNavigation();
  const today = useSastToday();
  const { records } = useRecords(healthRecordType, {
    index: 'byHorseAndKind',
    prefix: [horseId, 'vaccination'],
    isDescending: true,
  });

  const getBadge = dose => {
    if (!dose) {
      return t('actions.add');
    }
    return dose.nextDue && dose.nextDue < today
      ? { label: t('health:groups.overdue'), tone: 'danger' }
      : undefined;
  };

  return (
    <ListGroup>
      {CHECKED_DISEASES.map(disease => {
        const dose = records.find(record => record.disease === disease);
        return (
          <ListRow
            key={disease}
            icon={Syringe}
            title={t(`vaccination.${disease}`)}
            subtitle={
              dose
                ? t('vaccination.lastDose', { date: formatDate(dose.date) })
                : t('vaccination.noDose')
            }
            badge={getBadge(dose)}
            onPress={() =>
              navigation.navigate('HealthForm', {
                horseIds: [horseId],
                kind: 'vaccination',
                disease,
              })
            }
          />
        );
      })}
    </ListGroup>
  );
};
