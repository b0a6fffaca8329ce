import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, sizes } from '../../constants/theme.js';
import { useSurface } from '../layout/Surface.js';
import { IconButton } from './IconButton.js';
import { TextBox } from './TextBox.js';

export const SearchInput = ({
  value,
  onChange,
  placeholder,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const surface = useSurface();
  const label = placeholder ?? t('actions.search');
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Search size={sizes.icon} color={surface.text.secondary} />}
      button={
        value ? (
          <IconButton
            icon={X}
            label={t('actions.clear')}
            variant="plain"
            size="small"
            onPress={() => onChange('')}
          />
        ) : null
      }
      style={styles.box}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  box: { minHeight: sizes.iconButton, borderRadius: radii.pill },
});
