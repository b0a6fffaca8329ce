import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/format.js';
import { Card, DetailRow, TextCard } from '../index.js';

const DetailCard = ({ title, valuesByField }) => {
  const { t } = useTranslation('horses');
  if (!Object.values(valuesByField).some(Boolean)) {
    return null;
  }
  return (
    <Card title={title}>
      {Object.entries(valuesByField).map(([field, value]) => (
        <DetailRow key={field} label={t(`fields.${field}`)} value={value} />
      ))}
    </Card>
  );
};

export const HorseDetailCards = ({ horse }) => {
  const { t } = useTranslation('horses');
  const { breed, colour, passportNumber, microchipNumber, sire, dam } = horse;
  return (
    <>
      <DetailCard
        title={t('details')}
        valuesByField={{
          ownerName: horse.role === 'owner' ? null : horse.ownerName,
          breed,
          colour,
          birthDate: horse.birthDate && formatDate(horse.birthDate),
          passportNumber,
          microchipNumber,
        }}
      />
      <DetailCard title={t('pedigree')} valuesByField={{ sire, dam }} />
      <TextCard title={t('fields.notes')} text={horse.notes} />
    </>
  );
};
