import { toLocalDate } from '@hoofspoor/shared/dates.js';
import { hasLessonStarted, lessonSlotType } from '@hoofspoor/shared/lessons.js';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Card,
  DetailRow,
  IconButton,
  PillButton,
  Screen,
  Section,
} from '../../components/index.js';
import { BookPupilSheet } from '../../components/lessons/BookPupilSheet.js';
import { CancelSlotButton } from '../../components/lessons/CancelSlotButton.js';
import { SlotPupilRow } from '../../components/lessons/SlotPupilRow.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useLessonActions } from '../../hooks/lessons/useLessonActions.js';
import {
  useLaterSlotCount,
  useLessons,
} from '../../hooks/lessons/useLessons.js';
import { useCurrentMinute } from '../../hooks/useToday.js';
import { formatShortDate } from '../../utils/format.js';
import { formatLessonTimes, formatVacancies } from '../../utils/lessonText.js';

const SlotPupilsSection = ({ slot, lessons }) => {
  const { t } = useTranslation('lessons');
  const [isBooking, setIsBooking] = useState(false);
  const { guardAction } = useFeatureGate('coaching');
  return (
    <Section title={t('tabs.pupils')}>
      {lessons.length === 0 ? (
        <AppText tone="secondary">{t('slot.noPupils')}</AppText>
      ) : null}
      {lessons.map(lesson => (
        <SlotPupilRow key={lesson.id} lesson={lesson} />
      ))}
      {lessons.length < slot.capacity ? (
        <PillButton
          variant="secondary"
          icon={UserPlus}
          label={t('slot.bookPupil')}
          onPress={guardAction(() => setIsBooking(true))}
        />
      ) : null}
      {isBooking ? (
        <BookPupilSheet
          slot={slot}
          bookedPupilIds={lessons.map(lesson => lesson.pupilId)}
          onClose={() => setIsBooking(false)}
        />
      ) : null}
    </Section>
  );
};

const LessonSlot = ({ slot, navigation }) => {
  const { t } = useTranslation('lessons');
  const now = useCurrentMinute();
  const { lessons, isLoading } = useLessons({
    index: 'bySlot',
    prefix: [slot.id],
  });
  const laterSlotCount = useLaterSlotCount(slot);
  const { completeSlot, reopenSlot } = useLessonActions();
  const { guardAction } = useFeatureGate('coaching');
  const isCompleted = slot.status === 'completed';
  const canComplete =
    !isCompleted && lessons.length > 0 && hasLessonStarted(slot, now);

  const openForm = () =>
    navigation.navigate('LessonSlotForm', {
      slotId: slot.id,
      date: toLocalDate(slot.startsAt),
    });

  return (
    <Screen
      title={formatLessonTimes(slot)}
      subtitle={formatShortDate(slot.startsAt)}
      actions={
        <IconButton
          icon={Pencil}
          label={t('slot.edit')}
          onPress={guardAction(openForm)}
        />
      }
      footer={
        canComplete ? (
          <PillButton
            icon={Check}
            label={t('slot.complete')}
            onPress={guardAction(() => completeSlot(slot))}
          />
        ) : null
      }
    >
      {isCompleted ? (
        <Banner
          tone="success"
          title={t('status.completed')}
          actionLabel={t('slot.reopen')}
          onAction={guardAction(() => reopenSlot(slot))}
        />
      ) : null}
      <Card>
        <DetailRow label={t('fields.venue')} value={slot.venue} />
        <DetailRow
          label={t('fields.format')}
          value={formatVacancies(slot.capacity, lessons.length)}
        />
        <DetailRow
          label={t('fields.repeats')}
          value={
            laterSlotCount > 0
              ? t('slot.laterWeeks', { count: laterSlotCount })
              : null
          }
        />
      </Card>
      {isLoading ? null : <SlotPupilsSection slot={slot} lessons={lessons} />}
      {isCompleted ? null : (
        <CancelSlotButton slot={slot} onCancelled={() => navigation.goBack()} />
      )}
    </Screen>
  );
};

const CancelledSlot = ({ slot }) => {
  const { t } = useTranslation('lessons');
  return (
    <Screen
      title={formatLessonTimes(slot)}
      subtitle={formatShortDate(slot.startsAt)}
    >
      <Banner tone="neutral" title={t('status.cancelled')} />
    </Screen>
  );
};

export const LessonSlotScreen = ({ navigation, route }) => (
  <RecordLoader recordType={lessonSlotType} id={route.params.slotId}>
    {slot =>
      slot.status === 'cancelled' ? (
        <CancelledSlot slot={slot} />
      ) : (
        <LessonSlot slot={slot} navigation={navigation} />
      )
    }
  </RecordLoader>
);
