import { Platform } from 'react-native';
import { TextField } from './TextField.js';

const getKeyboardProps = ({ isInteger, isSigned }) => {
  if (isSigned) {
    // The iOS number pads have no minus key.
    return {
      keyboardType: Platform.select({
        ios: 'numbers-and-punctuation',
        default: 'numeric',
      }),
    };
  }
  return { inputMode: isInteger ? 'numeric' : 'decimal' };
};

/** Holds the typed text; the form's schema parses it. */
export const NumberField = ({
  isInteger = false,
  isSigned = false,
  ...fieldProps
}) => (
  <TextField
    autoCorrect={false}
    {...getKeyboardProps({ isInteger, isSigned })}
    {...fieldProps}
  />
);
