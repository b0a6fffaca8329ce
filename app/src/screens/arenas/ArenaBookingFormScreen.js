import { arenaBookingType } from '@hoofspoor/shared/arenas.js';
import { useTranslation } from 'react-i18next';
import { HorseField } from '../../components/horses/HorseField.js';
import {
  ChipsField,
  DateField,
  FieldRow,
  FormScreen,
  TextField,
  TimeField,
} from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useArenaBookingForm } from '../../hooks/stable/useArenaBookingForm.js';
import { useArenas } from '../../hooks/stable/useArenas.js';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useSastToday } from '../../hooks/useToday.js';

const ArenaBookingForm = ({ stableId, booking, defaultValues, navigation }) => {
  const { t } = useTranslation('arenas');
  const user = useCurrentUser();
  const today = useSastToday();
  const { arenas } = useArenas(stableId);
  const { horses } = useHorses();
  const form = useArenaBookingForm({
    arenas,
    booking,
    defaultValues: { kind: 'booking', ...defaultValues },
    onSaved: () => navigation.goBack(),
  });
  const [kind, arenaId] = form.watch(['kind', 'arenaId']);
  const arena = arenas.find(({ id }) => id === arenaId);
  const isOwnBooking = booking
    ? booking.userId === user.id
    : kind === 'booking';

  return (
    <FormScreen
      title={t(`${kind}.${booking ? 'edit' : 'add'}`)}
      form={form}
      submitLabel={booking ? undefined : t(`${kind}.submit`)}
    >
      <ChipsField
        name="arenaId"
        label={t('fields.arena')}
        hint={
          arena &&
          t('fields.openHours', {
            from: arena.openingTime,
            until: arena.closingTime,
          })
        }
        options={arenas.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <DateField name="date" label={t('labels.date')} minimumDate={today} />
      <FieldRow>
        <TimeField name="startTime" label={t('fields.from')} />
        <TimeField name="endTime" label={t('fields.until')} />
      </FieldRow>
      {isOwnBooking && horses.length > 0 ? (
        <HorseField horses={horses} isOptional />
      ) : null}
      <TextField
        name="note"
        label={t(`${kind}.note`)}
        hint={t(`${kind}.noteHint`)}
        isOptional
      />
    </FormScreen>
  );
};

/** Params: `stableId`, and either `bookingId` or the form's `defaultValues`. */
export const ArenaBookingFormScreen = ({ navigation, route }) => {
  const { stableId, bookingId, defaultValues } = route.params;
  return (
    <RecordLoader recordType={arenaBookingType} id={bookingId}>
      {booking => (
        <ArenaBookingForm
          stableId={stableId}
          booking={booking}
          defaultValues={defaultValues}
          navigation={navigation}
        />
      )}
    </RecordLoader>
  );
};
