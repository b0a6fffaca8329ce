import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { ImportActions } from '../../components/gpx/ImportActions.js';
import { ImportPreview } from '../../components/gpx/ImportPreview.js';
import { EmptyState, IconButton, Screen } from '../../components/index.js';
import { useGpxPicker } from '../../hooks/rides/useGpx.js';
import { translateError } from '../../i18n/i18n.js';

export const ImportGpxScreen = () => {
  const { t } = useTranslation('gpx');
  const { selection, pickFile } = useGpxPicker();

  if (selection && !selection.error) {
    return (
      <Screen
        hasCompactTitle
        title={t('import.title')}
        actions={
          <IconButton
            icon={FolderOpen}
            label={t('import.chooseAnother')}
            onPress={pickFile}
          />
        }
        footer={<ImportActions selection={selection} />}
      >
        <ImportPreview selection={selection} />
      </Screen>
    );
  }
  return (
    <Screen hasCompactTitle title={t('import.title')}>
      {selection ? (
        <EmptyState
          icon={FileX}
          title={t('import.failed', { filename: selection.filename })}
          message={translateError(selection.error)}
          actionLabel={t('import.chooseAnother')}
          onAction={pickFile}
        />
      ) : (
        <EmptyState
          icon={FileUp}
          title={t('import.emptyTitle')}
          message={t('import.emptyMessage')}
          actionLabel={t('import.choose')}
          onAction={pickFile}
        />
      )}
    </Screen>
  );
};
