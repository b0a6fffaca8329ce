import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { medalColors, spacing } from '../../constants/theme.js';
import { formatAmount } from '../../utils/challengeText.js';
import { AppText, Card, ProgressBar } from '../index.js';
import { MedalFace } from './MedalFace.js';

const BADGE_SIZE = 76;

const formatBadgeNumber = target =>
  target >= 1000 ? `${target / 1000}k` : String(target);

export const MilestoneCard = ({ milestone }) => {
  const { t } = useTranslation('challenges');
  const { metric, target, level, isReached, progress } = milestone;
  const finish = medalColors[isReached ? level : 'unearned'];
  const amount = formatAmount(metric, target);

  return (
    <Card gap="sm" style={styles.card}>
      <View aria-hidden style={styles.badge}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width={BADGE_SIZE} height={BADGE_SIZE} viewBox="-50 -50 100 100">
            <MedalFace level={level} finish={finish} />
          </Svg>
        </View>
        <AppText
          variant="cardTitle"
          allowFontScaling={false}
          style={{ color: finish.engraving }}
        >
          {formatBadgeNumber(target)}
        </AppText>
      </View>
      <AppText
        variant="badge"
        tone={isReached ? 'primary' : 'secondary'}
        isCentered
      >
        {amount}
      </AppText>
      <ProgressBar
        height={4}
        progress={progress}
        tone={isReached ? 'success' : 'accent'}
        label={isReached ? t('achievements.reached', { amount }) : amount}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
