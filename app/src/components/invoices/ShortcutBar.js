import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { Card, Row } from '../index.js';

/** A slim card of TextButtons, which leaves room for the list below it on a small phone. */
export const ShortcutBar = ({ children }) => (
  <Card isPadded={false}>
    <Row gap="none" justify="space-around" isWrapping style={styles.row}>
      {children}
    </Row>
  </Card>
);

const styles = StyleSheet.create({ row: { padding: spacing.xs } });
