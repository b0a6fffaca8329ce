import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { TextButton } from '../controls/TextButton.js';
import { AppText } from './AppText.js';
import { Row } from './Row.js';
import { Stack } from './Stack.js';

export const Section = ({ title, actionLabel, onAction, children }) => (
  <Stack style={styles.section}>
    <Row>
      <AppText variant="section" isHeading style={styles.title}>
        {title}
      </AppText>
      {onAction && actionLabel ? (
        <TextButton
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
    </Row>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md },
});
