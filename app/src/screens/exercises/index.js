import BookOpen from 'lucide-react-native/icons/book-open';
import af from '../../i18n/af/exercises.json';
import en from '../../i18n/en/exercises.json';
import { ExerciseScreen } from './ExerciseScreen.js';
import { ExercisesScreen } from './ExercisesScreen.js';

export const exercisesFeature = {
  name: 'exercises',
  translations: { en, af },
  screens: { Exercises: ExercisesScreen, Exercise: ExerciseScreen },
  extensions: {
    'ride.menu': [
      {
        order: 30,
        icon: BookOpen,
        titleKey: 'exercises:title',
        subtitleKey: 'exercises:menuSubtitle',
        screen: 'Exercises',
        feature: 'exercises',
      },
    ],
  },
};
