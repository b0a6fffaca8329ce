import { StyleSheet } from 'react-native';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';

export const DetailRow = ({
  label,
  value,
  tone,
  isStrong = false,
  style,
  testID,
}) => {
  if (!value && value !== 0) {
    return null;
  }
  return (
    <Row gap="lg" align="baseline" style={style} testID={testID}>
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

const styles = StyleSheet.create({
  label: { maxWidth: '55%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
