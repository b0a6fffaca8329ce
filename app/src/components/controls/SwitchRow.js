import { StyleSheet, Switch } from 'react-native';
import { colors, spacing, toneColors } from '../../constants/theme.js';
import { RowFrame } from '../display/RowFrame.js';
import { RowText } from '../display/RowText.js';

export const SwitchRow = ({ title, subtitle, value, onChange }) => (
  // The label also toggles, but only the switch is exposed to screen readers.
  <RowFrame
    role="none"
    accessible={false}
    tabIndex={-1}

    onPress={() => onChange(!value)}
    trailing={
      <Switch
        accessibilityLabel={title}
        value={Boolean(value)}
        onValueChange={onChange}

        trackColor={{ false: toneColors.neutral, true: colors.accent }}
        thumbColor={colors.white}
        activeThumbColor={colors.white}
        style={styles.switch}
      />
    }
  >
    <RowText title={title} subtitle={subtitle} />
  </RowFrame>
);

const styles = StyleSheet.create({ switch: { marginRight: spacing.xs } });
