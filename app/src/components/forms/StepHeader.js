import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';
import { ScrollAreaContext } from '../layout/ScrollArea.js';
import { Stack } from '../layout/Stack.js';
import { useSurface } from '../layout/Surface.js';

export const StepHeader = ({ stepIndex, stepCount, title, message }) => {
  const { t } = useTranslation();
  const surface = useSurface();
  const scrollArea = useContext(ScrollAreaContext);
  const viewRef = useRef(null);
  const previousIndexRef = useRef(stepIndex);

  // A new step would otherwise open at the previous step's scroll offset.
  useEffect(() => {
    if (previousIndexRef.current !== stepIndex) {
      previousIndexRef.current = stepIndex;
      scrollArea?.scrollToTopmost([viewRef.current]);
    }
  }, [stepIndex, scrollArea]);

  return (
    <Stack ref={viewRef} collapsable={false}>
      <Row gap="xs">
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              {
                backgroundColor:
                  index <= stepIndex ? colors.accent : surface.outline,
              },
            ]}
          />
        ))}
      </Row>
      <Stack gap="xs" aria-live="polite">
        <AppText variant="label" tone="secondary">
          {t('labels.stepOf', { step: stepIndex + 1, total: stepCount })}
        </AppText>
        {title ? (
          <AppText variant="heading" isHeading>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText tone="secondary">{message}</AppText> : null}
      </Stack>
    </Stack>
  );
};

const styles = StyleSheet.create({
  segment: { flex: 1, height: spacing.xs, borderRadius: radii.pill },
});
