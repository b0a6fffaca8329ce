import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';
import { useSurface } from '../layout/Surface.js';
import { Touchable } from './Touchable.js';
import { useAsyncAction } from './useAsyncAction.js';

export const TextButton = ({
  label,
  onPress,
  icon: Icon,
  tone = 'accent',
  style,
  ...touchableProps
}) => {
  const surface = useSurface();
  const { isPending, runAction } = useAsyncAction(onPress);
  return (
    <Touchable
      isDisabled={isPending}
      onPress={() => runAction()}
      style={[styles.button, style]}
      {...touchableProps}
    >
      {Icon ? (
        <Icon size={18} color={surface.text[tone]} strokeWidth={2.4} />
      ) : null}
      <AppText variant="row" tone={tone} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    minWidth: sizes.target,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
});
