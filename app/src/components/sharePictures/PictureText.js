import { typography } from '../../constants/theme.js';
import { AppText } from '../index.js';
import { toPoints } from './pictureSize.js';

// A picture has the proportions of a screen that is 360 points wide.
const PIXELS_PER_THEME_POINT = 3;

const scaleToPicture = size => toPoints(size * PIXELS_PER_THEME_POINT);

/** Ignores the system text size, because a picture cannot reflow. */
export const PictureText = ({ variant = 'body', ...textProps }) => {
  const { fontSize, lineHeight, letterSpacing } = typography[variant];
  return (
    <AppText
      isCentered
      variant={variant}
      allowFontScaling={false}
      style={{
        fontSize: scaleToPicture(fontSize),
        lineHeight: scaleToPicture(lineHeight),
        letterSpacing: scaleToPicture(letterSpacing),
      }}
      {...textProps}
    />
  );
};
