import { addDaysToDate, toLocalInstant } from '@hoofspoor/shared/dates.js';
import {
  lessonSlotType,
  MAX_WEEK_COUNT,
  suggestSlotValues,
} from '@hoofspoor/shared/lessons.js';
import { useTranslation } from 'react-i18next';
import {
  ChipsField,
  DateField,
  FieldRow,
  FormScreen,
  LoadingState,
  NumberField,
  Screen,
  SelectField,
  showToast,
  SwitchField,
  TextField,
  TimeField,
} from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import {
  useBookablePupils,
  useLaterSlots,
} from '../../hooks/lessons/useLessons.js';
import { useRecords } from '../../hooks/data/useRecords.js';
import { useSlotForm } from '../../hooks/lessons/useSlotForm.js';
import { formatShortDate } from '../../utils/format.js';

const WEEK_COUNTS = [1, 4, 8, 12, MAX_WEEK_COUNT];
const RECENT_SLOT_COUNT = 40;

const LessonSlotForm = ({ slot, date, recentSlots, navigation }) => {
  const { t } = useTranslation('lessons');
  const pupils = useBookablePupils();
  const laterSlots = useLaterSlots(slot);
  const form = useSlotForm({
    slot,
    laterSlots,
    pupils,
    defaultValues: suggestSlotValues(date, recentSlots[0]),
    onSaved(savedDate) {
      // The diary stays on `date`, where a slot on another day is not visible.
      if (savedDate !== date) {
        showToast(t('slot.saved', { date: formatShortDate(savedDate) }));
      }
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t(slot ? 'slot.edit' : 'slot.add')} form={form}>
      <FieldRow>
        <DateField name="date" label={t('labels.date')} />
        <TimeField name="time" label={t('fields.start')} />
      </FieldRow>
      <FieldRow>
        <NumberField
          name="durationMin"
          label={t('fields.duration')}
          unit={t('units.min')}
          isInteger
        />
        <NumberField name="capacity" label={t('fields.capacity')} isInteger />
      </FieldRow>
      <TextField
        name="venue"
        label={t('fields.venue')}
        suggestions={recentSlots.map(({ venue }) => venue)}
      />
      {laterSlots.length > 0 ? (
        <SwitchField
          name="includesLaterSlots"
          label={t('slot.editLaterWeeks')}
          hint={t('slot.editLaterWeeksHint', { count: laterSlots.length })}
        />
      ) : null}
      {slot ? null : (
        <ChipsField
          name="weekCount"
          label={t('fields.repeat')}
          options={WEEK_COUNTS.map(count => ({
            value: count,
            label: t('fields.weekCount', { count }),
          }))}
        />
      )}
      {!slot && pupils.length > 0 ? (
        <SelectField
          name="pupilId"
          label={t('fields.pupil')}
          placeholder={t('fields.pupilPlaceholder')}
          options={pupils.map(({ id, name }) => ({ value: id, label: name }))}
          isOptional
        />
      ) : null}
    </FormScreen>
  );
};

/** Params: `date`, and `slotId` to edit a slot. */
export const LessonSlotFormScreen = ({ navigation, route }) => {
  const { slotId, date } = route.params;
  const { records: recentSlots, isLoading } = useRecords(lessonSlotType, {
    index: 'byStart',
    before: toLocalInstant(addDaysToDate(date, 1)),
    isDescending: true,
    limit: RECENT_SLOT_COUNT,
  });

  if (isLoading) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <RecordLoader recordType={lessonSlotType} id={slotId}>
      {slot => (
        <LessonSlotForm
          slot={slot}
          date={date}
          recentSlots={recentSlots}
          navigation={navigation}
        />
      )}
    </RecordLoader>
  );
};
