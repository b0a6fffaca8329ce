import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';

export const DetailRow = ({ label, value, tone, isStrong = false }) => {
  if (!value && value !== 0) {
    return null;
  }
  return (
    <Row gap="none" align="baseline" isWrapping style={styles.row}>
      <AppText
        variant={isStrong ? 'button' : 'body'}
        tone={isStrong ? 'primary' : 'secondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={isStrong ? 'cardTitle' : 'bodyStrong'}
        tone={tone}
        selectable
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );
};

// A value that does not fit beside its label moves to the next line.
const styles = StyleSheet.create({
  row: { columnGap: spacing.lg },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
});
