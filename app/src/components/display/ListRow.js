import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { radii, toneColors } from '../../constants/theme.js';
import { useAsyncAction } from '../controls/useAsyncAction.js';
import { useSurface } from '../layout/Surface.js';
import { IconTile } from './IconTile.js';
import { RowFrame } from './RowFrame.js';
import { RowText } from './RowText.js';
import { RowValue } from './RowValue.js';

export const ListRow = ({
  title,
  subtitle,
  icon,
  tone = 'accent',
  leading,
  value,
  badge,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !(value && badge),
  isLocked = false,
  isDestructive = false,
  isCard = false,
  style,
  ...frameProps
}) => {
  const { t } = useTranslation();
  const surface = useSurface();
  const { isPending, runAction } = useAsyncAction(onPress);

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
      style={[
        isCard && { backgroundColor: surface.fill, borderRadius: radii.card },
        style,
      ]}
      {...frameProps}
    >
      {icon ? (
        <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />
      ) : (
        leading
      )}
      <RowText
        title={title}
        subtitle={subtitle}
        tone={isDestructive ? 'danger' : 'primary'}
      />
      <RowValue value={value} badge={badge} />
      {renderAccessory()}
    </RowFrame>
  );
};
