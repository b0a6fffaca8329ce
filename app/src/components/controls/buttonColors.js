import { colors } from '../../constants/theme.js';

export const getButtonColors = (variant, surface) =>
  ({
    primary: { background: colors.accent, content: colors.white },
    secondary: {
      background: surface.isDark ? surface.control : colors.card,
      content: surface.text.primary,
      border: surface.outline,
    },
    danger: { background: surface.tint.danger, content: surface.text.danger },
    dark: { background: surface.text.primary, content: surface.text.inverse },
    neutral: { background: surface.control, content: surface.text.primary },
    plain: { background: colors.transparent, content: surface.text.secondary },
  })[variant];
