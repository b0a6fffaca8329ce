import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton.js';
import { TextField } from './TextField.js';

export const PasswordField = ({ isNew = false, ...fieldProps }) => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      button={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'form.hideCharacters' : 'form.showCharacters')}
          variant="plain"
          size="small"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
};
