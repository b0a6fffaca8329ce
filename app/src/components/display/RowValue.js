import { StyleSheet } from 'react-native';
import { AppText } from '../layout/AppText.js';
import { Stack } from '../layout/Stack.js';
import { Badge } from './Badge.js';

/** A row's `badge` is a label or Badge props. */
export const getBadgeProps = badge =>
  typeof badge === 'object' ? badge : { label: badge, tone: 'accent' };

export const RowValue = ({ value, badge }) => {
  const hasValue = Boolean(value) || value === 0;
  if (!hasValue && !badge) {
    return null;
  }
  return (
    <Stack gap="xs" align="flex-end" style={styles.column}>
      {hasValue && (
        <AppText variant="row" tone="neutral" style={styles.value}>
          {value}
        </AppText>
      )}
      {badge ? <Badge {...getBadgeProps(badge)} /> : null}
    </Stack>
  );
};

const styles = StyleSheet.create({
  column: { maxWidth: '42%' },
  value: { maxWidth: '100%', textAlign: 'right' },
});
