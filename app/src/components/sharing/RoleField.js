import { SHARE_ROLES } from '@hoofspoor/shared/horseShares.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../index.js';

export const RoleField = () => {
  const { t } = useTranslation('sharing');
  const selectedRole = useWatch({ name: 'role' });
  return (
    <SegmentedField
      name="role"
      label={t('fields.role')}
      hint={t(`roleDescriptions.${selectedRole}`)}
      options={SHARE_ROLES.map(role => ({
        value: role,
        label: t(`horses:roles.${role}`),
      }))}
    />
  );
};
