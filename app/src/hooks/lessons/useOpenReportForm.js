import { useNavigation } from '@react-navigation/native';
import { useFeatureGate } from '../plans/useFeatureGate.js';

/** Returns a handler that opens a booking's report form, or the Paywall while locked. */
export const useOpenReportForm = () => {
  const navigation = useNavigation();
  const { guardAction } = useFeatureGate('coaching');
  return guardAction(bookingId =>
    navigation.navigate('LessonReportForm', { bookingId }),
  );
};
