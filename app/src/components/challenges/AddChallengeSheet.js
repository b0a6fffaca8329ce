import {
  challengeEntryType,
  isSameSeries,
} from '@hoofspoor/shared/challenges.js';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useStandardChallenges } from '../../hooks/challenges/useChallenges.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { formatChallengeTitle } from '../../utils/challengeText.js';
import { OptionSheet } from '../index.js';

const METRIC_ICONS = { distance: Route, rides: Repeat, duration: Timer };

export const AddChallengeSheet = ({
  groupId,
  joinedChallenges,
  isOpen,
  onClose,
}) => {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const { createRecord } = useRecordActions(challengeEntryType);
  const { isUnlocked, openPaywall } = useFeatureGate('basicChallenges');
  const availableChallenges = useStandardChallenges().filter(
    challenge =>
      !joinedChallenges.some(joined => isSameSeries(joined, challenge)),
  );

  const buildJoinOption = ({ period, metric, tierRequired }) => {
    const isLocked = tierRequired !== 'free' && !isUnlocked;
    return {
      icon: METRIC_ICONS[metric],
      label: formatChallengeTitle({ period, metric }),
      subtitle: t(`periods.${period}.join`),
      isLocked,
      onPress: isLocked
        ? openPaywall
        : () => createRecord({ groupId, period, metric }),
    };
  };

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('group.add')}
      options={[
        {
          icon: Pencil,
          label: t('group.create'),
          subtitle: t('group.createDetail'),
          onPress: () => navigation.navigate('ChallengeForm', { groupId }),
        },
        ...availableChallenges.map(buildJoinOption),
      ]}
    />
  );
};
