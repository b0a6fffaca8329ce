import {
  formatChallengeDates,
  formatMedalName,
  formatMedalResult,
} from '../../utils/challengeText.js';
import { AppText, Stack } from '../index.js';
import { MedalArtwork } from './MedalArtwork.js';

export const MedalSummary = ({ medal, size }) => (
  <Stack gap="xs">
    <MedalArtwork level={medal.level} size={size} />
    <AppText variant="heading" isHeading isCentered>
      {formatMedalName(medal.level)}
    </AppText>
    <AppText variant="bodyStrong" isCentered>
      {formatMedalResult(medal)}
    </AppText>
    <AppText variant="detail" tone="secondary" isCentered>
      {formatChallengeDates(medal)}
    </AppText>
  </Stack>
);
