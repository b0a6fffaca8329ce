import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { formatDate } from '../../utils/format.js';
import { Badge, Card, LineChart, Row } from '../index.js';

/**
 * Plots `field` of the `entries` that have it, with better values higher. Results
 * are evenly spaced in date order, so that several on one day can each be selected.
 */
export const ResultChart = ({
  entries,
  field,
  directionLabel,
  testID,
  ...chartProps
}) => {
  const plottedEntries = entries.filter(entry => entry[field] !== null);
  return (
    <Card testID={testID}>
      <LineChart
        shape="dots"
        points={plottedEntries.map((entry, index) => ({
          x: index,
          y: entry[field],
        }))}
        formatX={index => formatDate(plottedEntries[index].date)}
        {...chartProps}
      />
      {plottedEntries.length > 0 ? (
        <Row>
          <Badge icon={ArrowUp} tone="success" label={directionLabel} />
        </Row>
      ) : null}
    </Card>
  );
};
