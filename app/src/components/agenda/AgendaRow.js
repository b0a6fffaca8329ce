import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  kindColors,
  opacities,
  radii,
  spacing,
  toneColors,
} from '../../constants/theme.js';
import { Badge } from '../display/Badge.js';
import { RowFrame } from '../display/RowFrame.js';
import { RowText } from '../display/RowText.js';
import { getBadgeProps, RowValue } from '../display/RowValue.js';
import { useSurface } from '../layout/Surface.js';

export const AgendaRow = ({
  title,
  subtitle,
  kind = 'ride',
  color = kindColors[kind],
  value,
  badge,
  isDone = false,
  isToday = false,
  onPress,
  trailing,
  ...frameProps
}) => {
  const { t } = useTranslation();
  const surface = useSurface();
  const hasChevron = Boolean(onPress) && !isDone && !trailing;

  return (
    <RowFrame
      onPress={onPress}
      trailing={trailing}
      style={[
        styles.row,
        { backgroundColor: surface.fill },
        isToday && { borderColor: surface.text.accent },
      ]}
      {...frameProps}
    >
      <View
        style={[
          styles.bar,
          { backgroundColor: color },
          isDone && styles.doneBar,
        ]}
      />
      <RowText
        title={title}
        subtitle={subtitle}
        variant="row"
        tone={isDone ? 'secondary' : 'primary'}
      >
        {badge ? (
          <Badge {...getBadgeProps(badge)} style={styles.badge} />
        ) : null}
      </RowText>
      <RowValue value={value} />
      {isDone && (
        <View role="img" aria-label={t('actions.done')}>
          <Check size={18} color={surface.text.secondary} strokeWidth={2.6} />
        </View>
      )}
      {hasChevron && <ChevronRight size={18} color={toneColors.neutral} />}
    </RowFrame>
  );
};

const styles = StyleSheet.create({
  row: {
    borderRadius: radii.row,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  bar: {
    alignSelf: 'stretch',
    width: spacing.xs,
    marginLeft: -spacing.xs,
    borderRadius: radii.pill,
  },
  badge: { marginTop: spacing.xs },
  doneBar: { opacity: opacities.disabled },
});
