import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, PillButton } from '../../components/index.js';
import { LessonHistoryScreen } from '../../components/lessons/LessonHistoryScreen.js';
import { OpenHomeworkSection } from '../../components/lessons/OpenHomeworkSection.js';
import { SyncProblemBanner } from '../../components/sync/SyncProblemBanner.js';

export const LessonsScreen = ({ navigation }) => {
  const { t } = useTranslation('lessons');
  return (
    <LessonHistoryScreen
      query={{ index: 'asRider' }}
      title={t('title')}
      actions={
        <IconButton
          icon={TrendingUp}
          label={t('development.title')}
          onPress={() => navigation.navigate('Development')}
        />
      }
      header={
        <>
          <SyncProblemBanner />
          <OpenHomeworkSection />
        </>
      }
      emptyState={
        <EmptyState
          icon={GraduationCap}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
      footer={
        <PillButton
          icon={Plus}
          label={t('booking.title')}
          onPress={() => navigation.navigate('BookLesson')}
        />
      }
    />
  );
};
