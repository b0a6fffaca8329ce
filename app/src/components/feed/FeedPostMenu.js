import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { OptionSheet, confirmAction } from '../index.js';

export const FeedPostMenu = ({ post, onRemove, onClose }) => {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();

  const confirmRemoval = async () => {
    const isConfirmed = await confirmAction({
      title: t('remove.title'),
      message: t('remove.message'),
      confirmLabel: t('actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onRemove(post);
    }
  };

  return (
    <OptionSheet
      title={t('groups:post.options')}
      onClose={onClose}
      options={[
        post.isOwn &&
          post.kind !== 'note' && {
            label: t('editSharing'),
            icon: Pencil,
            onPress: () =>
              navigation.navigate('ShareToGroups', {
                rideId: post.ride?.id,
                medalId: post.medal?.id,
              }),
          },
        {
          label: t('remove.action'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmRemoval,
        },
      ]}
    />
  );
};
