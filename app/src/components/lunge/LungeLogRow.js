import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { formatRelativeDay, joinDetails } from '../../utils/format.js';
import {
  formatExactDuration,
  formatLungeInterval,
} from '../../utils/lungeText.js';
import { ListRow } from '../index.js';

export const LungeLogRow = ({ log, horseName, isCard }) => {
  const navigation = useNavigation();
  const isOwnLog = log.userId === useCurrentUser().id;
  return (
    <ListRow
      isCard={isCard}
      icon={RotateCw}
      tone="neutral"
      title={formatRelativeDay(log.date)}
      subtitle={joinDetails([
        horseName,
        formatLungeInterval(log),
        !isOwnLog && log.authorName,
      ])}
      value={formatExactDuration(log.durationS)}
      onPress={() => navigation.navigate('LungeLog', { logId: log.id })}
    />
  );
};
