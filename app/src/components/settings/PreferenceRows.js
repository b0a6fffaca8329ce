import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguageChoice } from '../../hooks/account/useLanguageChoice.js';
import { LANGUAGES } from '../../i18n/i18n.js';
import {
  CheckRow,
  ListGroup,
  ListRow,
  Sheet,
  useAsyncAction,
} from '../index.js';

export const PreferenceRows = () => {
  const { t, i18n } = useTranslation('settings');
  const { language, chooseLanguage } = useLanguageChoice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { runAction: selectLanguage } = useAsyncAction(async option => {
    await chooseLanguage(option);
    setIsSheetOpen(false);
  });

  return (
    <>
      <ListGroup title={t('sections.preferences')}>
        <ListRow
          icon={Languages}
          title={t('language.title')}
          value={t(`language.${i18n.language}`)}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          icon={Ruler}
          title={t('distanceUnit.title')}
          value={t('distanceUnit.value')}
        />
      </ListGroup>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('language.title')}
      >
        <ListGroup>
          {[null, ...LANGUAGES].map(option => (
            <CheckRow
              key={option ?? 'device'}
              role="radio"
              title={t(`language.${option ?? 'device'}`)}
              isChecked={option === language}
              onChange={() => selectLanguage(option)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
};
