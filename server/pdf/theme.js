import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const require = createRequire(import.meta.url);

const readFont = weight =>
  openSync(
    require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
  );

// Parsed once: given a buffer, pdfkit would parse the layout tables for every document.
export const FONTS = {
  regular: readFont('400Regular'),
  bold: readFont('700Bold'),
};

export const COLORS = {
  accent: '#274DD3',
  ink: '#1A1A1A',
  secondary: '#666666',
  fill: '#F5F5F5',
  line: '#E2E2E2',
  danger: '#B91C1C',
};

const TEXT_STYLES = {
  title: { font: 'bold', size: 24, color: COLORS.ink },
  section: { font: 'bold', size: 13, color: COLORS.ink },
  strong: { font: 'bold', size: 10, color: COLORS.ink },
  body: { font: 'regular', size: 10, color: COLORS.ink },
  secondary: { font: 'regular', size: 10, color: COLORS.secondary },
  danger: { font: 'bold', size: 10, color: COLORS.danger },
  label: { font: 'bold', size: 8, color: COLORS.secondary },
  caption: { font: 'regular', size: 8, color: COLORS.secondary },
};

/** Selects one of TEXT_STYLES and returns `document`, for chaining. */
export const applyTextStyle = (document, styleName) => {
  const { font, size, color } = TEXT_STYLES[styleName];
  return document.font(font).fontSize(size).fillColor(color);
};
