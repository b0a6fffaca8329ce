import { AppText } from '../layout/AppText.js';
import { Stack } from '../layout/Stack.js';

export const RowText = ({
  title,
  subtitle,
  variant = 'bodyStrong',
  tone,
  titleStyle,
  children,
}) => (
  <Stack gap="xxs" isFlexible>
    <AppText variant={variant} tone={tone} style={titleStyle}>
      {title}
    </AppText>
    {subtitle ? (
      <AppText variant="detail" tone="secondary">
        {subtitle}
      </AppText>
    ) : null}
    {children}
  </Stack>
);
