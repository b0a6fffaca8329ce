import {
  getLocalStart,
  lessonSlotType,
  listWeeklyStarts,
  slotFormSchema,
} from '@hoofspoor/shared/lessons.js';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useSchemaForm } from '../components/index.js';
import { hasOverlappingSlot } from '../store/lessonQueries.js';
import { formatShortDate } from '../utils/format.js';
import { useAccountStore } from './useAccount.js';
import { useLessonActions } from './useLessonActions.js';
import { useRecordActions } from './useRecordActions.js';

const createFieldError = (field, code) =>
  Object.assign(new Error(`field "${field}" is invalid: ${code}`), {
    fields: { [field]: code },
  });

const requireNoOverlap = async (store, slot) => {
  if (await hasOverlappingSlot(store, slot)) {
    throw createFieldError(
      'time',
      `slot_overlap_on:${formatShortDate(slot.startsAt)}`,
    );
  }
};

/** A form that creates one or more weekly slots, or edits `slot`. `onSaved` receives the first date. */
export const useSlotForm = ({ slot, defaultValues, pupils, onSaved }) => {
  const store = useAccountStore();
  const { createRecord, updateRecord } = useRecordActions(lessonSlotType);
  const { bookPupil } = useLessonActions();
  const [openedSlot] = useState(slot);

  const updateSlot = async values => {
    if (values.capacity < slot.bookedCount) {
      throw createFieldError('capacity', 'capacity_below_bookings');
    }
    await updateRecord(openedSlot, values);
  };

  const createSlots = async (weeklyValues, pupil) => {
    const isSeries = weeklyValues.length > 1;
    const seriesId = isSeries ? createUuid() : null;
    const slots = [];
    for (const values of weeklyValues) {
      slots.push(
        await createRecord(
          { ...values, seriesId },
          { localFields: { status: 'scheduled', bookedCount: 0 } },
        ),
      );
    }
    if (pupil) {
      await bookPupil({ slot: slots[0], pupil, includesLaterSlots: isSeries });
    }
  };

  return useSchemaForm({
    schema: slotFormSchema,
    defaultValues: {
      weekCount: 1,
      ...(openedSlot
        ? { ...openedSlot, ...getLocalStart(openedSlot) }
        : defaultValues),
    },
    async onSubmit({ date, time, weekCount, pupilId, ...details }) {
      const weeklyValues = listWeeklyStarts({ date, time, weekCount }).map(
        startsAt => ({ ...details, startsAt }),
      );
      for (const values of weeklyValues) {
        await requireNoOverlap(store, { ...values, id: openedSlot?.id });
      }
      if (openedSlot) {
        await updateSlot(weeklyValues[0]);
      } else {
        await createSlots(
          weeklyValues,
          pupils.find(pupil => pupil.id === pupilId),
        );
      }
      onSaved(date);
    },
  });
};
