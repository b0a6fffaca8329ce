import { announcementType } from '@hoofspoor/shared/groups.js';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { usePagedRecords } from '../../hooks/data/useRecords.js';
import { useMarkAsRead } from '../../hooks/groups/useUnreadCounts.js';
import {
  AppText,
  EmptyState,
  ListScreen,
  OptionSheet,
  PillButton,
} from '../index.js';
import { AnnouncementSheet } from './AnnouncementSheet.js';
import { PostCard } from './PostCard.js';

export const AnnouncementsTab = ({ group, screenProps }) => {
  const { t } = useTranslation('groups');
  const user = useCurrentUser();
  const confirmDelete = useConfirmedDelete(announcementType);
  const [selected, setSelected] = useState(null);
  const [editor, setEditor] = useState(null);
  const { records, isLoading, loadMore } = usePagedRecords(announcementType, {
    index: 'byGroup',
    prefix: [group.id],
    isDescending: true,
  });
  useMarkAsRead(group.id, 'announcements', records);

  const renderAnnouncement = ({ item }) => (
    <PostCard
      post={item}
      onOpenMenu={
        group.isAdmin || item.authorId === user.id
          ? () => setSelected(item)
          : null
      }
    >
      <AppText selectable>{item.body}</AppText>
    </PostCard>
  );

  const listOptions = announcement => [
    group.isAdmin &&
      announcement.authorId === user.id && {
        label: t('announcements.edit'),
        icon: Pencil,
        onPress: () => setEditor({ announcement }),
      },
    {
      label: t('announcements.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () =>
        confirmDelete(announcement, {
          title: t('announcements.deleteTitle'),
          message: t('announcements.deleteMessage'),
        }),
    },
  ];

  return (
    <>
      <ListScreen
        {...screenProps}
        gap="md"
        data={records}
        renderItem={renderAnnouncement}
        isLoading={isLoading}
        onEndReached={loadMore}
        emptyState={
          <EmptyState
            icon={Megaphone}
            title={t('announcements.emptyTitle')}
            message={t(
              group.isAdmin
                ? 'announcements.emptyForAdmin'
                : 'announcements.emptyForMember',
            )}
          />
        }
        footer={
          group.isAdmin ? (
            <PillButton
              icon={Megaphone}
              label={t('announcements.new')}
              onPress={() => setEditor({ announcement: null })}
            />
          ) : null
        }
      />
      {selected && (
        <OptionSheet
          title={t('post.options')}
          options={listOptions(selected)}
          onClose={() => setSelected(null)}
        />
      )}
      {editor && (
        <AnnouncementSheet
          group={group}
          announcement={editor.announcement}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
};
