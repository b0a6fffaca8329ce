import {
  areBookingsOverlapping,
  arenaBookingType,
  bookingFormSchema,
  findBookingTimeError,
  toBookingTimes,
} from '@hoofspoor/shared/arenas.js';
import { useState } from 'react';
import { useSchemaForm } from '../../components/index.js';
import { CodedError } from '../../utils/errors.js';
import { useAccountStore, useCurrentUser } from '../account/useAccount.js';
import { buildDayQuery } from './useArenas.js';
import { useHorses } from '../horses/useHorses.js';
import { useRecordActions } from '../data/useRecordActions.js';

/** Refuses what this phone can already tell is invalid; the server decides the rest. */
const findLocalErrorCode = async (store, booking, arena) => {
  const { date } = toBookingTimes(booking);
  const dayBookings = await store.listRecords(
    arenaBookingType,
    buildDayQuery(arena.stableId, date),
  );
  const isTaken = dayBookings.some(
    other => other.id !== booking.id && areBookingsOverlapping(other, booking),
  );
  return isTaken
    ? 'arena_taken'
    : findBookingTimeError(booking, arena, Date.now());
};

/** A form that books or blocks one of `arenas`, or edits `booking`. */
export const useArenaBookingForm = ({
  arenas,
  booking,
  defaultValues,
  onSaved,
}) => {
  const store = useAccountStore();
  const user = useCurrentUser();
  const { horsesById } = useHorses();
  const { createRecord, updateRecord } = useRecordActions(arenaBookingType);
  const [openedBooking] = useState(booking);

  const saveBooking = (values, arena) => {
    const localFields = {
      stableId: arena.stableId,
      arenaName: arena.name,
      horseName: horsesById.get(values.horseId)?.name ?? null,
    };
    if (openedBooking) {
      return updateRecord(openedBooking, values, { localFields });
    }
    const riderFields =
      values.kind === 'booking'
        ? { userId: user.id, userName: user.displayName }
        : {};
    return createRecord(values, {
      localFields: { ...localFields, ...riderFields },
    });
  };

  return useSchemaForm({
    schema: bookingFormSchema,
    defaultValues: openedBooking
      ? { ...openedBooking, ...toBookingTimes(openedBooking) }
      : defaultValues,
    async onSubmit(values) {
      const arena = arenas.find(({ id }) => id === values.arenaId);
      const code = arena
        ? await findLocalErrorCode(
            store,
            { ...openedBooking, ...values },
            arena,
          )
        : 'not_found';
      if (code) {
        throw new CodedError(code);
      }
      onSaved(await saveBooking(values, arena));
    },
  });
};
