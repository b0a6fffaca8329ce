import {
  getLocalStart,
  lessonSlotType,
  listMovedStarts,
  listWeeklyStarts,
  slotFormSchema,
} from '@hoofspoor/shared/lessons.js';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useSchemaForm } from '../../components/index.js';
import { hasOverlappingSlot } from '../../store/lessonQueries.js';
import { FieldError } from '../../utils/errors.js';
import { formatShortDate } from '../../utils/format.js';
import { useAccountStore } from '../account/useAccount.js';
import { useLessonActions } from './useLessonActions.js';
import { useRecordActions } from '../data/useRecordActions.js';

const requireNoOverlap = async (store, newSlots, replacedSlots = []) => {
  const replacedSlotIds = replacedSlots.map(({ id }) => id);
  for (const newSlot of newSlots) {
    if (await hasOverlappingSlot(store, newSlot, replacedSlotIds)) {
      throw new FieldError(
        'time',
        `slot_overlap_on:${formatShortDate(newSlot.startsAt)}`,
      );
    }
  }
};

/**
 * A form that creates one or more weekly slots, or edits `slot` and optionally
 * its `laterSlots`. `onSaved` receives the first date.
 */
export const useSlotForm = ({
  slot,
  laterSlots,
  defaultValues,
  pupils,
  onSaved,
}) => {
  const store = useAccountStore();
  const { createRecord, updateRecord, runAction } =
    useRecordActions(lessonSlotType);
  const { bookPupil } = useLessonActions();
  const [openedSlot] = useState(slot);

  const updateSlots = async ({ start, details, includesLaterSlots }) => {
    const editedSlots = includesLaterSlots ? [slot, ...laterSlots] : [slot];
    if (editedSlots.some(({ bookedCount }) => details.capacity < bookedCount)) {
      throw new FieldError('capacity', 'capacity_below_bookings');
    }
    const starts = listMovedStarts(editedSlots, start);
    const newSlots = starts.map(({ startsAt }) => ({ ...details, startsAt }));
    await requireNoOverlap(store, newSlots, editedSlots);
    if (includesLaterSlots) {
      await runAction(slot, 'update-series', {
        body: { ...details, slots: starts },
        localFields: newSlots[0],
      });
    } else {
      await updateRecord(openedSlot, newSlots[0]);
    }
  };

  const createSlots = async ({ start, details, weekCount, pupilId }) => {
    const weeklyValues = listWeeklyStarts({ ...start, weekCount }).map(
      startsAt => ({ ...details, startsAt }),
    );
    await requireNoOverlap(store, weeklyValues);
    const pupil = pupils.find(({ id }) => id === pupilId);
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
    async onSubmit({
      date,
      time,
      weekCount,
      pupilId,
      includesLaterSlots,
      ...details
    }) {
      const start = { date, time };
      if (openedSlot) {
        await updateSlots({ start, details, includesLaterSlots });
      } else {
        await createSlots({ start, details, weekCount, pupilId });
      }
      onSaved(date);
    },
  });
};
