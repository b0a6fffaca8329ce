import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme.js';
import { useTrailGuide } from '../../hooks/rides/useTrailGuide.js';
import { openScreen } from '../../navigation/openScreen.js';
import { formatShortDistance } from '../../utils/format.js';
import { AppText, Surface, Touchable } from '../index.js';

/** Explains the off-route alert on every tab, and leads back to the map. */
export const OffRouteStrip = () => {
  const { t } = useTranslation('trails');
  const offsetM = useTrailGuide(guide =>
    guide.status === 'offRoute' ? guide.offsetM : null,
  );
  if (offsetM === null) {
    return null;
  }
  return (
    <Surface name="card">
      <Touchable onPress={() => openScreen('Record')} style={styles.strip}>
        <TriangleAlert size={sizes.icon} color={colors.ink} />
        <AppText variant="row">
          {t('guide.offRoute', { offset: formatShortDistance(offsetM) })}
        </AppText>
      </Touchable>
    </Surface>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingHorizontal: spacing.page,
    backgroundColor: colors.warning,
  },
});
