import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { AppText } from './AppText.js';

const MAX_LARGE_TITLE_LENGTH = 24;

const getTitleVariant = title =>
  title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';

export const ScreenTitle = ({ title, subtitle, isCompact = false, style }) => (
  <View style={style}>
    {title ? (
      <AppText
        variant={isCompact ? 'cardTitle' : getTitleVariant(title)}
        isHeading
        numberOfLines={isCompact ? 2 : undefined}
      >
        {title}
      </AppText>
    ) : null}
    {subtitle ? (
      <AppText
        variant={isCompact ? 'detail' : 'body'}
        tone="secondary"
        numberOfLines={isCompact ? 1 : undefined}
        style={!isCompact && styles.subtitle}
      >
        {subtitle}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({ subtitle: { marginTop: spacing.xs } });
