import { useTranslation } from 'react-i18next';
import { useAddHorse, useHorses } from '../../hooks/horses/useHorses.js';
import { HorseField } from '../horses/HorseField.js';
import { Banner, SwitchField, TextField } from '../index.js';
import { PhotoField } from '../photos/PhotoField.js';

export const getRideDetailDefaults = ({
  horseId = null,
  isLesson = false,
  notes = null,
  photoKeys = [],
}) => ({ horseId, isLesson, notes, photoKeys });

/** The fields of rideDetailsSchema, with `children` after the horse. */
export const RideFields = ({ children }) => {
  const { t } = useTranslation('rides');
  const { horses, isLoading } = useHorses('addRide');
  const addHorse = useAddHorse();

  return (
    <>
      {horses.length === 0 && !isLoading && (
        <Banner
          message={t('form.noHorses')}
          actionLabel={t('form.addHorse')}
          onAction={addHorse}
        />
      )}
      <HorseField horses={horses} />
      {children}
      <SwitchField name="isLesson" label={t('form.isLesson')} />
      <TextField
        name="notes"
        label={t('labels.notes')}
        placeholder={t('form.notesPlaceholder')}
        isMultiline
        isOptional
      />
      <PhotoField />
    </>
  );
};
