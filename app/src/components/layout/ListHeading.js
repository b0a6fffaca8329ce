import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { AppText } from './AppText.js';

/** The label above a group of rows. Renders nothing without a `title`. */
export const ListHeading = ({ title }) =>
  title ? (
    <AppText variant="label" tone="secondary" isHeading style={styles.title}>
      {title}
    </AppText>
  ) : null;

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
