import { useContext, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme.js';
import { Row } from '../layout/Row.js';
import { ScrollAreaContext } from '../layout/ScrollArea.js';
import { useSurface } from '../layout/Surface.js';

/** The filled, rounded container of every input. `button` sits at its end. */
export const InputBox = ({
  isFocused = false,
  isInvalid = false,
  button,
  style,
  children,
}) => {
  const surface = useSurface();
  const scrollArea = useContext(ScrollAreaContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    scrollArea?.setFocusedView(viewRef.current);
    return () => scrollArea?.setFocusedView(null);
  }, [isFocused, scrollArea]);

  return (
    <Row
      ref={viewRef}
      style={[
        styles.box,
        { backgroundColor: surface.fill },
        isFocused && { borderColor: surface.text.accent },
        isInvalid && styles.invalid,
        button && styles.withButton,
        style,
      ]}
    >
      {children}
      {button}
    </Row>
  );
};

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  invalid: { borderColor: colors.danger },
  withButton: { paddingRight: spacing.xxs },
});
