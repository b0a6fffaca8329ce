import { useTranslation } from 'react-i18next';
import {
  formatAmount,
  formatChallengeDates,
  formatChallengeTitle,
  formatMedalName,
} from '../../utils/challengeText.js';
import { MedalArtwork } from '../medals/MedalArtwork.js';
import { ARTWORK_PIXELS, PictureLayout } from './PictureLayout.js';
import { toPoints } from './pictureSize.js';

export const MedalPicture = ({ medal }) => {
  const { t } = useTranslation('challenges');
  return (
    <PictureLayout
      title={formatMedalName(medal.level)}
      subtitle={formatChallengeTitle(medal)}
      figures={[
        {
          label: t('labels.total'),
          value: formatAmount(medal.metric, medal.total),
        },
        {
          label: t(`periods.${medal.period}.name`),
          value: formatChallengeDates(medal),
        },
      ]}
    >
      <MedalArtwork level={medal.level} size={toPoints(ARTWORK_PIXELS)} />
    </PictureLayout>
  );
};
