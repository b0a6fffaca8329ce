import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { radii, spacing, toneColors } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';
import { useSurface } from '../layout/Surface.js';
import { clampProgress, useProgress } from './useProgress.js';

const MARK_SIZE = 16;
const MARK_LABEL_WIDTH = 56;

export const ProgressBar = ({
  progress,
  label,
  tone = 'accent',
  color = toneColors[tone],
  height = 8,
  marks = [],
  style,
}) => {
  const surface = useSurface();
  const { fraction, accessibilityProps } = useProgress(progress, label);
  const getPosition = mark => ({
    left: `${clampProgress(mark.progress) * 100}%`,
  });

  return (
    <View
      {...accessibilityProps}
      style={[marks.length > 0 && styles.withMarks, style]}
    >
      <View style={marks.length > 0 && styles.markTrack}>
        <Bar
          progress={fraction}
          animated={false}
          width={null}
          height={height}
          color={color}
          unfilledColor={surface.control}
          borderWidth={0}
          borderRadius={height / 2}
        />
        {marks.map(mark => {
          const markColor = mark.color ?? color;
          return (
            <View
              key={mark.progress}
              style={[
                styles.mark,
                getPosition(mark),
                {
                  borderColor: markColor,
                  backgroundColor:
                    fraction >= mark.progress ? markColor : surface.background,
                },
              ]}
            />
          );
        })}
      </View>
      {marks.some(mark => mark.label) && (
        <Row gap="none" align="flex-start" style={styles.labels}>
          {marks.map(mark => (
            <AppText
              key={mark.progress}
              variant="caption"
              tone="secondary"
              numberOfLines={1}
              style={[
                styles.label,
                getPosition(mark),
                mark.progress >= 1 && styles.endLabel,
              ]}
            >
              {mark.label}
            </AppText>
          ))}
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  withMarks: { marginRight: MARK_SIZE / 2 },
  markTrack: { height: MARK_SIZE, justifyContent: 'center' },
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    marginLeft: -MARK_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
  },
  labels: { marginTop: spacing.xs },
  // The margins cancel the width, so each label is offset from the start of the row.
  label: {
    width: MARK_LABEL_WIDTH,
    marginLeft: -MARK_LABEL_WIDTH / 2,
    marginRight: -MARK_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
  endLabel: {
    textAlign: 'right',
    transform: [{ translateX: (MARK_SIZE - MARK_LABEL_WIDTH) / 2 }],
  },
});
