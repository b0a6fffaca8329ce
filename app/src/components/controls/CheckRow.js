import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii } from '../../constants/theme.js';
import { RowFrame } from '../display/RowFrame.js';
import { RowText } from '../display/RowText.js';
import { useSurface } from '../layout/Surface.js';

export const CheckRow = ({
  title,
  subtitle,
  isChecked = false,
  onChange,
  leading,
  trailing,
  role = 'checkbox',
  isStruckWhenChecked = false,
  ...touchableProps
}) => {
  const surface = useSurface();
  return (
    <RowFrame
      role={role}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={trailing}
      {...touchableProps}
    >
      <View
        style={[
          styles.box,
          { borderColor: surface.text.secondary },
          role === 'radio' && styles.round,
          isChecked && styles.checked,
        ]}
      >
        {isChecked ? (
          <Check size={16} color={colors.white} strokeWidth={3.2} />
        ) : null}
      </View>
      {leading}
      <RowText
        title={title}
        subtitle={subtitle}
        tone={isChecked && isStruckWhenChecked ? 'secondary' : 'primary'}
        titleStyle={[
          styles.title,
          isChecked && isStruckWhenChecked && styles.struck,
        ]}
      />
    </RowFrame>
  );
};

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    borderWidth: 1.5,
  },
  round: { borderRadius: radii.pill },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  title: { fontFamily: fonts.medium },
  struck: { textDecorationLine: 'line-through' },
});
