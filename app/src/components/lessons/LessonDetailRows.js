import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { HorseIcon, ListGroup, ListRow } from '../index.js';
import { LessonHorseSheet } from './LessonHorseSheet.js';

export const LessonDetailRows = ({ booking }) => {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const [isHorseSheetOpen, setIsHorseSheetOpen] = useState(false);
  const { horses } = useHorses();
  const { isUnlocked: canCoach } = useFeatureGate('coaching');
  const { isViewerCoach, pupilId } = booking;
  const canChangeHorse =
    horses.length > 0 &&
    booking.status !== 'cancelled' &&
    (!isViewerCoach || canCoach);

  return (
    <>
      <ListGroup>
        <ListRow icon={MapPin} title={booking.venue} />
        <ListRow
          icon={HorseIcon}
          title={booking.horseName ?? t('lesson.noHorse')}
          onPress={canChangeHorse ? () => setIsHorseSheetOpen(true) : undefined}
        />
        {isViewerCoach ? (
          <ListRow
            icon={UserRound}
            title={t('lesson.openPupil')}
            onPress={() => navigation.navigate('Pupil', { pupilId })}
          />
        ) : null}
      </ListGroup>
      {isHorseSheetOpen ? (
        <LessonHorseSheet
          booking={booking}
          onClose={() => setIsHorseSheetOpen(false)}
        />
      ) : null}
    </>
  );
};
