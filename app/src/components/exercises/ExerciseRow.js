import { useNavigation } from '@react-navigation/native';
import Fence from 'lucide-react-native/icons/fence';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Spline from 'lucide-react-native/icons/spline';
import Tally4 from 'lucide-react-native/icons/tally-4';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../index.js';

const CATEGORY_APPEARANCE = {
  flatwork: { icon: Spline, tone: 'accent' },
  poles: { icon: Tally4, tone: 'success' },
  jumping: { icon: Fence, tone: 'warning' },
  lunging: { icon: RotateCw, tone: 'neutral' },
};

export const ExerciseRow = ({ exercise }) => {
  const { t } = useTranslation('exercises');
  const navigation = useNavigation();
  return (
    <ListRow
      isCard
      {...CATEGORY_APPEARANCE[exercise.category]}
      title={exercise.title}
      subtitle={`${t(`levels.${exercise.level}`)} · ${exercise.aim}`}
      onPress={() =>
        navigation.navigate('Exercise', { exerciseId: exercise.id })
      }
    />
  );
};
