import { hasHorsePermission } from '@hoofspoor/shared/horses.js';
import { horseShareType } from '@hoofspoor/shared/horseShares.js';
import { useTranslation } from 'react-i18next';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';
import { EditorSheet, PillButton, Sheet } from '../index.js';
import { RoleField } from './RoleField.js';

const RevokeButton = ({ share, onRevoked }) => {
  const { t } = useTranslation('sharing');
  const confirmDelete = useConfirmedDelete(horseShareType);
  const keyPrefix = share.status === 'pending' ? 'withdraw' : 'revoke';

  const revokeShare = () =>
    confirmDelete(share, {
      title: t(`${keyPrefix}.title`, { name: share.displayName }),
      message: t(`${keyPrefix}.message`, { horseName: share.horseName }),
      confirmLabel: t(`${keyPrefix}.confirm`),
      onDeleted: onRevoked,
    });

  return (
    <PillButton
      size="small"
      variant="danger"
      label={t(`${keyPrefix}.action`)}
      onPress={revokeShare}
    />
  );
};

/** The owner's controls for one share. A read-only horse allows revoking only. */
export const ShareSheet = ({ horse, share, onClose }) => {
  const { t } = useTranslation('sharing');
  const form = useRecordForm({
    recordType: horseShareType,
    record: share,
    onSaved: onClose,
  });
  const sheetProps = {
    title: share.displayName ?? t('team.invitation'),
    subtitle: share.email,
    onClose,
  };
  const revokeButton = <RevokeButton share={share} onRevoked={onClose} />;

  if (!hasHorsePermission(horse, 'share')) {
    return <Sheet {...sheetProps}>{revokeButton}</Sheet>;
  }
  return (
    <EditorSheet form={form} {...sheetProps}>
      <RoleField />
      {revokeButton}
    </EditorSheet>
  );
};
