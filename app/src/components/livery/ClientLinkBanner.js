import { liveryInvitationType } from '@hoofspoor/shared/livery.js';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { useRecords } from '../../hooks/data/useRecords.js';
import { useUnlinkClient } from '../../hooks/stable/useUnlinkClient.js';
import { Banner } from '../index.js';

/** Shows a manager whether the client's account is linked, invited or neither. */
export const ClientLinkBanner = ({ client }) => {
  const { t } = useTranslation('livery');
  const { guardAction } = useFeatureGate('stable');
  const unlinkClient = useUnlinkClient();
  const { createRecord, deleteRecord } = useRecordActions(liveryInvitationType);
  const { records, isLoading } = useRecords(liveryInvitationType, {
    index: 'byClient',
    prefix: [client.id],
  });
  const [invitation] = records;

  const getBannerProps = () => {
    if (client.userId) {
      return {
        tone: 'success',
        message: t('link.linked'),
        actionLabel: t('link.unlink'),
        onAction: () => unlinkClient(client, t('link.unlinkByManager')),
      };
    }
    if (invitation) {
      return {
        message: t('link.invited'),
        actionLabel: t('link.withdraw'),
        onAction: () => deleteRecord(invitation),
      };
    }
    if (client.email) {
      return {
        message: t('link.notLinked'),
        actionLabel: client.isPending ? undefined : t('link.invite'),
        onAction: guardAction(() => createRecord({ clientId: client.id })),
      };
    }
    return { message: t('link.noEmail') };
  };

  return isLoading ? null : <Banner icon={Link} {...getBannerProps()} />;
};
