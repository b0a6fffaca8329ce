import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { formatRelativeDateTime } from '../../utils/format.js';
import { AppText, Avatar, Card, IconButton, Row, Stack } from '../index.js';

/** The frame of a feed post or an announcement: its author, time and menu button. */
export const PostCard = ({ post, onOpenMenu, children }) => {
  const { t } = useTranslation('groups');
  const { authorName, createdAt, isPending } = post;
  return (
    <Card testID="post">
      <Row gap="md">
        <Avatar name={authorName} size={40} />
        <Stack gap="none" isFlexible>
          <AppText variant="row" numberOfLines={1}>
            {authorName}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {isPending ? t('post.pending') : formatRelativeDateTime(createdAt)}
          </AppText>
        </Stack>
        {onOpenMenu && (
          <IconButton
            icon={Ellipsis}
            variant="plain"
            size="small"
            label={t('post.options')}
            onPress={onOpenMenu}
          />
        )}
      </Row>
      {children}
    </Card>
  );
};
