import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import {
  useChallengeProgress,
  useIsChallengeLocked,
  useOpenChallenge,
} from '../../hooks/challenges/useChallenges.js';
import { useSastToday } from '../../hooks/useToday.js';
import {
  formatAmount,
  formatChallengeTitle,
  formatNextGoal,
  formatTimeLeft,
} from '../../utils/challengeText.js';
import { joinDetails } from '../../utils/format.js';
import { AppText, Badge, Card, Row, Stack } from '../index.js';
import { MedalIcon } from '../medals/MedalIcon.js';
import { ThresholdBar } from './ThresholdBar.js';

/** The user's progress in `challenge`. `children` go under the bar. */
export const ChallengeCard = ({ challenge, caption, onPress, children }) => {
  const { t } = useTranslation('challenges');
  const today = useSastToday();
  const openChallenge = useOpenChallenge();
  const progress = useChallengeProgress(challenge);
  const isLocked = useIsChallengeLocked(challenge);
  const details = [
    !isLocked && formatNextGoal(challenge, progress, today),
    formatTimeLeft(challenge, today),
  ];

  return (
    <Card
      testID="challenge-card"
      onPress={onPress ?? (() => openChallenge(challenge))}
    >
      <Row gap="md">
        <MedalIcon
          size={40}
          level={progress.level ?? 'bronze'}
          isEarned={progress.level !== null && !isLocked}
        />
        <Stack gap="xxs" isFlexible>
          {caption ? (
            <AppText variant="caption" tone="accent" numberOfLines={1}>
              {caption}
            </AppText>
          ) : null}
          <Row
            gap="none"
            justify="space-between"
            isWrapping
            style={styles.heading}
          >
            <AppText variant="button">
              {formatChallengeTitle(challenge)}
            </AppText>
            {!isLocked && (
              <AppText variant="button">
                {formatAmount(challenge.metric, progress.total)}
              </AppText>
            )}
          </Row>
          <AppText variant="detail" tone="secondary">
            {joinDetails(details)}
          </AppText>
        </Stack>
        {isLocked && (
          <Stack>
            <Badge
              icon={Lock}
              tone="accent"
              label={t(`tiers.${challenge.tierRequired}`)}
            />
          </Stack>
        )}
      </Row>
      {!isLocked && (
        <ThresholdBar challenge={challenge} total={progress.total} />
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({ heading: { columnGap: spacing.sm } });
