import { sum } from 'd3-array';
import { StyleSheet } from 'react-native';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';
import { ProgressBar } from './ProgressBar.js';

/** One bar per zone, showing its share of the total `amount`. */
export const ZoneBars = ({ zones, style, testID }) => {
  const totalAmount = sum(zones, zone => zone.amount);
  return (
    <Stack gap="lg" style={style} testID={testID}>
      {zones.map(zone => (
        <Stack key={zone.label} gap="sm">
          <Row align="baseline" isWrapping>
            <AppText variant="row" style={styles.label}>
              {zone.label}
            </AppText>
            {zone.detail ? (
              <AppText variant="detail" tone="secondary">
                {zone.detail}
              </AppText>
            ) : null}
            <AppText variant="row">{zone.value}</AppText>
          </Row>
          <ProgressBar
            progress={zone.amount / totalAmount}
            label={zone.label}
            color={zone.color}
          />
        </Stack>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({ label: { flexGrow: 1, flexShrink: 1 } });
