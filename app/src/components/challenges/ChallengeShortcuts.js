import { medalType } from '@hoofspoor/shared/medals.js';
import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { useStandardChallenges } from '../../hooks/challenges/useChallenges.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useRecordCount } from '../../hooks/data/useRecords.js';
import { ListGroup, ListRow, Section } from '../index.js';
import { ChallengeCard } from './ChallengeCard.js';

/** The weekly distance challenge, once the user has a horse to ride. */
export const DashboardChallengeCard = () => {
  const navigation = useNavigation();
  const [weeklyDistance] = useStandardChallenges();
  const { horses } = useHorses();
  return horses.length > 0 ? (
    <ChallengeCard
      challenge={weeklyDistance}
      onPress={() => navigation.navigate('Challenges')}
    />
  ) : null;
};

export const ChallengesSection = () => {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const [weeklyDistance] = useStandardChallenges();
  const medalCount = useRecordCount(medalType);
  const { isUnlocked } = useFeatureGate('achievements');
  const openTab = tab => navigation.navigate('Challenges', { tab });

  return (
    <Section
      title={t('title')}
      actionLabel={t('actions.seeAll')}
      onAction={() => openTab('active')}
    >
      <ChallengeCard challenge={weeklyDistance} />
      <ListGroup>
        <ListRow
          icon={Award}
          title={t('cabinet.title')}
          value={medalCount > 0 ? String(medalCount) : undefined}
          onPress={() => openTab('medals')}
        />
        <ListRow
          icon={Trophy}
          title={t('tabs.achievements')}
          isLocked={!isUnlocked}
          onPress={() => openTab('achievements')}
        />
      </ListGroup>
    </Section>
  );
};
