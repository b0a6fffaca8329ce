import { useQuery } from '@tanstack/react-query';
import { readLanguageChoice, saveLanguageChoice } from '../../i18n/language.js';

/** `language` is null while the app follows the phone's language. */
export const useLanguageChoice = () => {
  const { data: language = null, refetch } = useQuery({
    queryKey: ['languageChoice'],
    queryFn: readLanguageChoice,
  });
  const chooseLanguage = async newLanguage => {
    await saveLanguageChoice(newLanguage);
    await refetch();
  };
  return { language, chooseLanguage };
};
