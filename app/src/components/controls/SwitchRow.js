import { StyleSheet, Switch } from 'react-native';
import { colors, spacing, toneColors } from '../../constants/theme.js';
import { RowFrame } from '../display/RowFrame.js';
import { RowText } from '../display/RowText.js';

export const SwitchRow = ({
  title,
  subtitle,
  value,
  onChange,
  isDisabled = false,
  style,
  testID,
}) => (
  // The label also toggles, but only the switch is exposed to screen readers.
  <RowFrame
    role="none"
    accessible={false}
    tabIndex={-1}
    isDisabled={isDisabled}
    onPress={() => onChange(!value)}
    style={style}
    trailing={
      <Switch
        accessibilityLabel={title}
        value={Boolean(value)}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: toneColors.neutral, true: colors.accent }}
        thumbColor={colors.white}
        activeThumbColor={colors.white}
        style={styles.switch}
        testID={testID}
      />
    }
  >
    <RowText title={title} subtitle={subtitle} />
  </RowFrame>
);

const styles = StyleSheet.create({ switch: { marginRight: spacing.xs } });
