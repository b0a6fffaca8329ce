import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { radii, toneColors } from '../../constants/theme.js';
import { useAsyncAction } from '../controls/useAsyncAction.js';
import { useSurface } from '../layout/Surface.js';
import { Badge } from './Badge.js';
import { TintedIcon } from './TintedIcon.js';
import { RowFrame } from './RowFrame.js';
import { RowText } from './RowText.js';
import { getBadgeProps, RowValue } from './RowValue.js';

// Above this scale, a badge beside the title leaves it too narrow for whole words.
const MAX_INLINE_BADGE_FONT_SCALE = 1.15;

export const ListRow = ({
  title,
  subtitle,
  icon,
  tone = 'accent',
  leading,
  value,
  badge,
  isBadgeBelow = false,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !(value && badge),
  isLocked = false,
  isDestructive = false,
  isCard = false,
  ...frameProps
}) => {
  const { t } = useTranslation();
  const surface = useSurface();
  const { isPending, runAction } = useAsyncAction(onPress);
  const { fontScale } = useWindowDimensions();
  const isStacked = isBadgeBelow || fontScale > MAX_INLINE_BADGE_FONT_SCALE;

  const renderAccessory = () => {
    if (isPending) {
      return <ActivityIndicator aria-hidden color={surface.text.secondary} />;
    }
    if (isLocked) {
      return (
        <View role="img" aria-label={t('labels.locked')}>
          <Lock size={16} color={surface.text.secondary} />
        </View>
      );
    }
    return hasChevron ? (
      <ChevronRight size={18} color={toneColors.neutral} />
    ) : null;
  };

  return (
    <RowFrame
      onPress={onPress ? () => runAction() : undefined}
      trailing={trailing}
      style={
        isCard && { backgroundColor: surface.fill, borderRadius: radii.card }
      }
      {...frameProps}
    >
      {icon ? (
        <TintedIcon icon={icon} tone={isDestructive ? 'danger' : tone} />
      ) : (
        leading
      )}
      <RowText
        title={title}
        subtitle={subtitle}
        tone={isDestructive ? 'danger' : 'primary'}
      >
        {badge && isStacked ? <Badge {...getBadgeProps(badge)} /> : null}
      </RowText>
      <RowValue value={value} badge={isStacked ? undefined : badge} />
      {renderAccessory()}
    </RowFrame>
  );
};
