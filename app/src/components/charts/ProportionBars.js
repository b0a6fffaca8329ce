import { sum } from 'd3-array';
import { StyleSheet } from 'react-native';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';
import { ProgressBar } from './ProgressBar.js';

/** One bar per item, showing its share of the total `amount`. */
export const ProportionBars = ({ items, testID }) => {
  const totalAmount = sum(items, item => item.amount);
  return (
    <Stack gap="lg" testID={testID}>
      {items.map(item => (
        <Stack key={item.label} gap="sm">
          <Row align="baseline" isWrapping>
            <AppText variant="row" style={styles.label}>
              {item.label}
            </AppText>
            {item.detail ? (
              <AppText variant="detail" tone="secondary">
                {item.detail}
              </AppText>
            ) : null}
            <AppText variant="row">{item.value}</AppText>
          </Row>
          <ProgressBar
            progress={item.amount / totalAmount}
            label={item.label}
            color={item.color}
          />
        </Stack>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({ label: { flexGrow: 1, flexShrink: 1 } });
