import CheckCheck from 'lucide-react-native/icons/check-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNoticeActions } from '../../hooks/useNotices.js';
import { IconButton, OptionSheet } from '../index.js';

export const InboxMenu = () => {
  const { t } = useTranslation('inbox');
  const [isOpen, setIsOpen] = useState(false);
  const { markAllRead, deleteReadNotices } = useNoticeActions();
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('title')}
        options={[
          { icon: CheckCheck, label: t('markAllRead'), onPress: markAllRead },
          {
            icon: Trash,
            label: t('deleteRead'),
            isDestructive: true,
            onPress: deleteReadNotices,
          },
        ]}
      />
    </>
  );
};
