import { AppText } from '../layout/AppText.js';
import { Stack } from '../layout/Stack.js';

const VALUE_VARIANTS = {
  small: 'figureSmall',
  regular: 'figure',
  large: 'display',
};

export const Figure = ({
  label,
  value,
  unit,
  size = 'regular',
  tone,
  isCentered = false,
  style,
}) => (
  <Stack gap="xxs" accessible style={style}>
    <AppText variant="caption" tone="secondary" isCentered={isCentered}>
      {label}
    </AppText>
    <AppText
      variant={VALUE_VARIANTS[size]}
      tone={tone}
      isCentered={isCentered}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {value}
      {unit ? (
        <AppText
          variant="detail"
          tone="secondary"
          adjustsFontSizeToFit
        >{` ${unit}`}</AppText>
      ) : null}
    </AppText>
  </Stack>
);
