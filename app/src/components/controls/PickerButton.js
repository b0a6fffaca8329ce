import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';
import { useSurface } from '../layout/Surface.js';
import { IconButton } from './IconButton.js';
import { InputBox } from './InputBox.js';
import { Touchable } from './Touchable.js';

/** An input-shaped button that shows `valueText` and opens a picker. */
export const PickerButton = ({
  label,
  valueText,
  placeholder,
  icon: Icon,
  isInvalid,
  onPress,
  onClear,
}) => {
  const { t } = useTranslation();
  const surface = useSurface();
  const isClearable = Boolean(onClear && valueText);
  const text = valueText || placeholder;

  const openPicker = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <InputBox
      isInvalid={isInvalid}
      button={
        isClearable && (
          <IconButton
            icon={X}
            label={t('form.clearField', { label })}
            variant="plain"
            size="small"
            onPress={onClear}
          />
        )
      }
    >
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={openPicker}
        style={styles.button}
      >
        <AppText
          variant="input"
          tone={valueText ? 'primary' : 'secondary'}
          numberOfLines={2}
          style={styles.text}
        >
          {text}
        </AppText>
        {!isClearable && (
          <Icon size={sizes.icon} color={surface.text.secondary} />
        )}
      </Touchable>
    </InputBox>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
