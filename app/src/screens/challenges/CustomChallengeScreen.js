import {
  challengeType,
  getChallengeStatus,
} from '@hoofspoor/shared/challenges.js';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { ChallengeDetail } from '../../components/challenges/ChallengeDetail.js';
import { IconButton, Screen } from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useGroups } from '../../hooks/groups/useGroups.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { useSastToday } from '../../hooks/useToday.js';
import {
  formatChallengeDates,
  formatTimeLeft,
} from '../../utils/challengeText.js';

const CustomChallenge = ({ challenge, navigation }) => {
  const { t } = useTranslation('challenges');
  const refresh = useRefresh();
  const today = useSastToday();
  const group = useGroups().groupsById.get(challenge.groupId);
  const canEdit =
    group?.isAdmin && getChallengeStatus(challenge, today) !== 'ended';

  return (
    <Screen
      title={challenge.title}
      subtitle={`${formatChallengeDates(challenge)} · ${formatTimeLeft(challenge, today)}`}
      onRefresh={refresh}
      actions={
        canEdit && (
          <IconButton
            icon={Pencil}
            label={t('form.editTitle')}
            onPress={() =>
              navigation.navigate('ChallengeForm', {
                challengeId: challenge.id,
              })
            }
          />
        )
      }
    >
      <ChallengeDetail challenge={challenge} />
    </Screen>
  );
};

export const CustomChallengeScreen = ({ navigation, route }) => (
  <RecordLoader recordType={challengeType} id={route.params.challengeId}>
    {challenge => (
      <CustomChallenge challenge={challenge} navigation={navigation} />
    )}
  </RecordLoader>
);
