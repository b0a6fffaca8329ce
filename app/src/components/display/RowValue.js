import { StyleSheet } from 'react-native';
import { AppText } from '../layout/AppText.js';
import { Stack } from '../layout/Stack.js';
import { Badge } from './Badge.js';

/** A row's value and badge. `badge` is a label or Badge props. */
export const RowValue = ({ value, badge }) => {
  const hasValue = Boolean(value) || value === 0;
  if (!hasValue && !badge) {
    return null;
  }
  const badgeProps =
    typeof badge === 'object' ? badge : { label: badge, tone: 'accent' };
  return (
    <Stack gap="xs" align="flex-end" style={styles.column}>
      {hasValue && (
        <AppText variant="row" tone="neutral" style={styles.value}>
          {value}
        </AppText>
      )}
      {badge ? <Badge {...badgeProps} /> : null}
    </Stack>
  );
};

const styles = StyleSheet.create({
  column: { maxWidth: '42%' },
  value: { maxWidth: '100%', textAlign: 'right' },
});
