import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import {
  formatAmount,
  formatChallengeDates,
  formatChallengeTitle,
  formatMedalName,
} from '../../utils/challengeText.js';
import { AppText, Card, Row, Stack } from '../index.js';
import { MedalArtwork } from './MedalArtwork.js';

export const MedalPostContent = ({ post: { medal } }) => (
  <Card isDark style={styles.card}>
    <Row>
      <MedalArtwork level={medal.level} size={116} />
      <Stack gap="xxs" isFlexible>
        <AppText variant="label" tone="secondary">
          {formatMedalName(medal.level)}
        </AppText>
        <AppText variant="figureSmall">
          {formatAmount(medal.metric, medal.total)}
        </AppText>
        <AppText variant="row">{formatChallengeTitle(medal)}</AppText>
        <AppText variant="detail" tone="secondary">
          {formatChallengeDates(medal)}
        </AppText>
      </Stack>
    </Row>
  </Card>
);

const styles = StyleSheet.create({ card: { padding: spacing.sm } });
