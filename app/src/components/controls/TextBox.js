import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { spacing, typography } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';
import { useSurface } from '../layout/Surface.js';
import { InputBox } from './InputBox.js';

export const TextBox = ({
  leading,
  unit,
  button,
  isInvalid = false,
  isMultiline = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const surface = useSurface();
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };
  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <InputBox
      isFocused={isFocused}
      isInvalid={isInvalid}
      button={button}
      style={style}
    >
      {leading}
      <TextInput
        aria-invalid={isInvalid}
        multiline={isMultiline}
        placeholderTextColor={surface.text.secondary}
        keyboardAppearance={surface.isDark ? 'dark' : 'light'}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          isMultiline && styles.multiline,
          { color: surface.text.primary },
        ]}
        {...inputProps}
      />
      {unit ? <AppText tone="secondary">{unit}</AppText> : null}
    </InputBox>
  );
};

const styles = StyleSheet.create({
  // InputBox draws the focus ring, so the input has no outline of its own.
  input: {
    ...typography.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
