import { MEDAL_LEVELS, getLevelIndex } from '@hoofspoor/shared/medals.js';
import { useNavigation } from '@react-navigation/native';
import { reverse } from 'd3-array';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import {
  useChallengeProgress,
  useIsChallengeLocked,
} from '../../hooks/challenges/useChallenges.js';
import { useChallengeMedal } from '../../hooks/challenges/useMedals.js';
import { useSastToday } from '../../hooks/useToday.js';
import {
  formatAmount,
  formatMedalName,
  formatNextGoal,
} from '../../utils/challengeText.js';
import {
  AppText,
  Banner,
  Card,
  ListRow,
  Row,
  Section,
  Stack,
} from '../index.js';
import { MedalIcon } from '../medals/MedalIcon.js';
import { LockedState } from '../plans/LockedState.js';
import { RideSummaryRow } from '../rides/RideSummaryRow.js';
import { BoardSection } from './BoardSection.js';
import { ThresholdBar } from './ThresholdBar.js';

const LevelRow = ({ challenge, reachedLevel }) => {
  const { t } = useTranslation('challenges');
  return (
    <Row gap="none" align="flex-start">
      {MEDAL_LEVELS.map((level, index) => (
        <Stack key={level} gap="xxs" align="center" isFlexible>
          <MedalIcon
            size={56}
            level={level}
            isEarned={index <= getLevelIndex(reachedLevel)}
          />
          <AppText variant="badge">{t(`levels.${level}`)}</AppText>
          <AppText variant="caption" tone="secondary" isCentered>
            {formatAmount(challenge.metric, challenge.thresholds[level])}
          </AppText>
        </Stack>
      ))}
    </Row>
  );
};

const ProgressCard = ({ challenge, progress }) => {
  const today = useSastToday();
  return (
    <Card gap="lg" testID="challenge-progress">
      <Stack gap="none">
        <AppText variant="figure">
          {formatAmount(challenge.metric, progress.total)}
        </AppText>
        <AppText tone="secondary">
          {formatNextGoal(challenge, progress, today)}
        </AppText>
      </Stack>
      <ThresholdBar
        challenge={challenge}
        total={progress.total}
        hasLabels={false}
      />
      <LevelRow challenge={challenge} reachedLevel={progress.level} />
    </Card>
  );
};

const LockedCard = ({ challenge }) => {
  const { t } = useTranslation('challenges');
  return (
    <Card>
      <LevelRow challenge={challenge} reachedLevel="platinum" />
      <LockedState
        isCompact
        feature="basicChallenges"
        title={t('detail.lockedTitle')}
        message={t('detail.lockedMessage')}
      />
    </Card>
  );
};

export const ChallengeDetail = ({ challenge, initialGroupId }) => {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const progress = useChallengeProgress(challenge);
  const medal = useChallengeMedal(challenge);
  const isLocked = useIsChallengeLocked(challenge);
  const isMedalPending =
    !isLocked &&
    getLevelIndex(progress.level) > getLevelIndex(medal?.level) &&
    progress.rides.some(ride => ride.isPending);

  return (
    <>
      {isLocked ? (
        <LockedCard challenge={challenge} />
      ) : (
        <ProgressCard challenge={challenge} progress={progress} />
      )}
      {isMedalPending && (
        <Banner icon={CloudUpload} message={t('detail.medalPending')} />
      )}
      {medal && (
        <ListRow
          isCard
          leading={<MedalIcon level={medal.level} size={32} />}
          title={formatMedalName(medal.level)}
          subtitle={t('detail.openMedal')}
          onPress={() => navigation.navigate('Medal', { medalId: medal.id })}
        />
      )}
      <BoardSection challenge={challenge} initialGroupId={initialGroupId} />
      {!isLocked && (
        <Section title={t('detail.rides')}>
          {reverse(progress.rides).map(ride => (
            <RideSummaryRow key={ride.id} ride={ride} />
          ))}
          {progress.rides.length === 0 && (
            <AppText tone="secondary">{t('detail.noRides')}</AppText>
          )}
        </Section>
      )}
    </>
  );
};
