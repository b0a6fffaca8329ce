import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { Card } from '../layout/Card.js';
import { Divider } from '../layout/Divider.js';
import { ListHeading } from '../layout/ListHeading.js';
import { Stack } from '../layout/Stack.js';

export const ListGroup = ({ title, children }) => {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      <ListHeading title={title} />
      <Card isPadded={false} gap="none">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
};

const styles = StyleSheet.create({
  // The negative margin makes the dividers around a row that renders nothing coincide.
  divider: { marginHorizontal: spacing.lg, marginBottom: -1 },
});
