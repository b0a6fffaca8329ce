import { useTranslation } from 'react-i18next';
import { useCreateTrail } from '../../hooks/rides/useCreateTrail.js';
import { TrailNameSheet } from './TrailNameSheet.js';

export const SaveTrailSheet = ({ route, defaultName, onSaved, onClose }) => {
  const { t } = useTranslation('trails');
  const createTrail = useCreateTrail();

  const saveTrail = async ({ name }) => {
    const trail = await createTrail({ name, route });
    onClose();
    onSaved(trail);
  };

  return (
    <TrailNameSheet
      title={t('saveAsTrail')}
      defaultName={defaultName}
      onSubmit={saveTrail}
      onClose={onClose}
    />
  );
};
