import { guestPupilType, lessonSlotType } from '@hoofspoor/shared/lessons.js';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton, Screen, TextTabs } from '../../components/index.js';
import { DiaryTab } from '../../components/lessons/DiaryTab.js';
import { DueReportsTab } from '../../components/lessons/DueReportsTab.js';
import { GuestPupilSheet } from '../../components/lessons/GuestPupilSheet.js';
import { PupilsTab } from '../../components/lessons/PupilsTab.js';
import { LockedState } from '../../components/plans/LockedState.js';
import { ReadOnlyBanner } from '../../components/plans/ReadOnlyBanner.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useUnreportedLessons } from '../../hooks/lessons/useLessons.js';
import { useRecords } from '../../hooks/data/useRecords.js';
import { useSelectedDate } from '../../hooks/useSelectedDate.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

const TAB_COMPONENTS = {
  diary: DiaryTab,
  pupils: PupilsTab,
  reports: DueReportsTab,
};

const CoachDiary = ({ navigation }) => {
  const { t } = useTranslation('lessons');
  const [tab, setTab] = useState('diary');
  const [isAddingPupil, setIsAddingPupil] = useState(false);
  const [date] = useSelectedDate();
  const { isUnlocked } = useFeatureGate('coaching');
  const hasDueReports = useUnreportedLessons().lessons.length > 0;
  const refresh = useRefresh();
  const TabContent = TAB_COMPONENTS[tab];
  const footersByTab = {
    diary: (
      <PillButton
        icon={Plus}
        label={t('slot.add')}
        onPress={() => navigation.navigate('LessonSlotForm', { date })}
      />
    ),
    pupils: (
      <PillButton
        icon={Plus}
        label={t('pupils.add')}
        onPress={() => setIsAddingPupil(true)}
      />
    ),
  };

  return (
    <Screen
      title={t('diary.title')}
      hasCompactTitle
      onRefresh={refresh}
      toolbar={
        <TextTabs
          value={tab}
          onChange={setTab}
          options={[
            { value: 'diary', label: t('tabs.diary') },
            { value: 'pupils', label: t('tabs.pupils') },
            {
              value: 'reports',
              label: t('tabs.reports'),
              hasDot: hasDueReports,
            },
          ]}
        />
      }
      footer={isUnlocked ? footersByTab[tab] : null}
    >
      <ReadOnlyBanner feature="coaching" />
      <TabContent />
      {isAddingPupil ? (
        <GuestPupilSheet onClose={() => setIsAddingPupil(false)} />
      ) : null}
    </Screen>
  );
};

export const CoachDiaryScreen = ({ navigation }) => {
  const { t } = useTranslation('lessons');
  const { isUnlocked } = useFeatureGate('coaching');
  const hasSlots = useRecords(lessonSlotType, { limit: 1 }).records.length > 0;
  const hasGuests = useRecords(guestPupilType, { limit: 1 }).records.length > 0;

  if (isUnlocked || hasSlots || hasGuests) {
    return <CoachDiary navigation={navigation} />;
  }
  return (
    <Screen title={t('diary.title')}>
      <LockedState
        feature="coaching"
        title={t('diary.locked.title')}
        message={t('diary.locked.message')}
      />
    </Screen>
  );
};
