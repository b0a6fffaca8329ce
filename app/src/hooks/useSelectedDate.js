import { useNavigation, useRoute } from '@react-navigation/native';
import { useSastToday } from './useToday.js';

/** The day on view. It is a route param, so that a screen's body and footer share it. */
export const useSelectedDate = () => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const today = useSastToday();
  return [params?.date ?? today, date => navigation.setParams({ date })];
};
