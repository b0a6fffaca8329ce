import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { useSurface } from '../layout/Surface.js';

export const LoadingState = () => {
  const { t } = useTranslation();
  const surface = useSurface();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessibilityLabel={t('labels.loading')}
        size="large"
        color={surface.text.accent}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
