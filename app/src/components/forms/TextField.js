import { matchesSearch } from '../../utils/search.js';
import { Chip } from '../controls/Chip.js';
import { TextBox } from '../controls/TextBox.js';
import { HorizontalScroller } from '../layout/HorizontalScroller.js';
import { FieldFrame } from './FieldFrame.js';
import { useFormField } from './useFormField.js';

const MAX_SUGGESTION_COUNT = 12;

const KIND_PROPS = {
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: {
    autoCapitalize: 'characters',
    autoComplete: 'one-time-code',
    autoCorrect: false,
  },
};

export const TextField = ({
  name,
  label,
  hint,
  isOptional,
  kind,
  suggestions = [],
  formatValue = String,
  ...inputProps
}) => {
  const { value, onChange, ...fieldProps } = useFormField(name);
  const text = formatValue(value ?? '');
  const matches = [...new Set(suggestions)]
    .filter(
      suggestion => suggestion !== text && matchesSearch(suggestion, text),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <FieldFrame name={name} label={label} hint={hint} isOptional={isOptional}>
      <TextBox
        aria-label={label}
        value={text}
        onChangeText={onChange}
        {...fieldProps}
        {...KIND_PROPS[kind]}
        {...inputProps}
      />
      {matches.length > 0 && (
        <HorizontalScroller>
          {matches.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => onChange(suggestion)}
            />
          ))}
        </HorizontalScroller>
      )}
    </FieldFrame>
  );
};
