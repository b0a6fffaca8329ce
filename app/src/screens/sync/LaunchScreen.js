import { StyleSheet, View } from 'react-native';
import { ErrorState, HoofprintMark } from '../../components/index.js';
import { colors, sizes } from '../../constants/theme.js';

/** Continues the native splash screen while the account's store opens. */
export const LaunchScreen = ({ hasFailed, onRetry }) =>
  hasFailed ? (
    <View style={styles.failure}>
      <ErrorState error={{ code: 'storage_error' }} onRetry={onRetry} />
    </View>
  ) : (
    <View style={styles.splash}>
      <HoofprintMark size={sizes.splashMark} color={colors.white} />
    </View>
  );

const styles = StyleSheet.create({
  failure: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
});
