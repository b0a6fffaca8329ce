import { StyleSheet } from 'react-native';
import { radii, spacing, toneColors } from '../../constants/theme.js';
import { ProgressBar } from '../charts/ProgressBar.js';
import { AppText } from '../layout/AppText.js';
import { Card } from '../layout/Card.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';
import { useSurface } from '../layout/Surface.js';
import { ColorDot } from './ColorDot.js';

export const StatusTile = ({
  title,
  value,
  detail,
  tone = 'neutral',
  icon: Icon,
  progress,
  ...cardProps
}) => {
  const surface = useSurface();
  return (
    <Card gap="sm" style={styles.tile} {...cardProps}>
      <Row>
        {Icon ? (
          <Icon size={18} color={surface.text[tone]} />
        ) : (
          <ColorDot color={toneColors[tone]} />
        )}
        <AppText variant="row" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      </Row>
      <Stack gap="xxs" style={styles.body}>
        <AppText variant="section">{value}</AppText>
        {detail ? (
          <AppText
            variant="caption"
            tone={tone === 'warning' || tone === 'danger' ? tone : 'secondary'}
          >
            {detail}
          </AppText>
        ) : null}
      </Stack>
      {typeof progress === 'number' && (
        <ProgressBar progress={progress} label={title} tone={tone} height={4} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.md, borderRadius: radii.tile },
  title: { flex: 1 },
  body: { flexGrow: 1 },
});
