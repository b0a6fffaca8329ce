import { StyleSheet, View } from 'react-native';
import { radii, spacing, surfaces } from '../../constants/theme.js';
import { Touchable } from '../controls/Touchable.js';
import { AppText } from './AppText.js';
import { Surface, useSurface } from './Surface.js';

const getSurfaceName = (parentSurface, isDark) => {
  if (isDark || parentSurface.isDark) {
    return 'darkCard';
  }
  return parentSurface === surfaces.card ? 'page' : 'card';
};

export const Card = ({
  title,
  onPress,
  isDark = false,
  isHero = false,
  isPadded = true,
  gap = 'md',
  style,
  children,
  ...viewProps
}) => {
  const surfaceName = getSurfaceName(useSurface(), isDark);
  const cardStyle = [
    styles.card,
    { backgroundColor: surfaces[surfaceName].background, gap: spacing[gap] },
    isHero && styles.hero,
    isPadded && { padding: isHero ? spacing.xl : spacing.lg },
    style,
  ];
  const content = (
    <Surface name={surfaceName}>
      {title ? (
        <AppText variant="cardTitle" isHeading>
          {title}
        </AppText>
      ) : null}
      {children}
    </Surface>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...viewProps}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  hero: { borderRadius: radii.hero },
});
