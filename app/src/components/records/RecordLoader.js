import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/data/useRecords.js';
import { EmptyState, LoadingState, Screen } from '../index.js';

/**
 * Wraps a whole screen: calls `children(record)` once the record has loaded, and
 * shows a message if it does not exist. Without an `id` (a form that creates) `record` is null.
 */
export const RecordLoader = ({ recordType, id, isDark, children }) => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { record, isLoading } = useRecord(recordType, id);

  if (record || !id) {
    return children(record);
  }
  return (
    <Screen isDark={isDark}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('missing.title')}
          message={t('missing.message')}
          actionLabel={t('missing.goBack')}
          onAction={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
};
