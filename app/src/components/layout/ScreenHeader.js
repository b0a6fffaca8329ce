import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme.js';
import { IconButton } from '../controls/IconButton.js';
import { AppText } from './AppText.js';
import { Row } from './Row.js';
import { ScreenTitle } from './ScreenTitle.js';
import { useSurface } from './Surface.js';

export const ScreenHeader = ({
  title,
  subtitle,
  actions,
  onBack,
  hasCompactTitle,
  isTitleInContent,
  isScrolled,
}) => {
  const { t } = useTranslation();
  const surface = useSurface();
  if (!title && !onBack && !actions) {
    return null;
  }
  return (
    <Row
      gap="md"
      style={[styles.bar, isScrolled && { borderBottomColor: surface.control }]}
    >
      {onBack ? (
        <IconButton
          icon={ChevronLeft}
          label={t('actions.back')}
          onPress={onBack}
        />
      ) : null}
      <View style={styles.title}>
        {!isTitleInContent && (
          <ScreenTitle
            title={title}
            subtitle={subtitle}
            isCompact={hasCompactTitle}
          />
        )}
        {isTitleInContent && isScrolled && (
          <AppText variant="cardTitle" numberOfLines={1} aria-hidden>
            {title}
          </AppText>
        )}
      </View>
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.glove,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.transparent,
  },
  title: { flex: 1 },
});
