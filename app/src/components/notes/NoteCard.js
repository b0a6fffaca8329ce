import { getNoteVisibility } from '@hoofspoor/shared/notes.js';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { kindColors } from '../../constants/theme.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { formatRelativeDay, joinDetails } from '../../utils/format.js';
import { AppText, Badge, Card, ColorDot, Row, Stack } from '../index.js';

const BADGE_PROPS = {
  private: { icon: Lock, tone: 'neutral' },
  shared: { icon: Users, tone: 'accent' },
  received: { icon: User, tone: 'success' },
};

export const NoteCard = ({ note, onPress }) => {
  const { t } = useTranslation('notes');
  const visibility = getNoteVisibility(note, useCurrentUser().id);
  const details = [
    formatRelativeDay(note.createdAt),
    note.horseName,
    visibility === 'received' && note.ownerName,
  ];
  return (
    <Card gap="sm" onPress={onPress} testID="note-card">
      <Row>
        <ColorDot color={kindColors.note} />
        <Stack isFlexible>
          <AppText variant="detail" tone="secondary">
            {joinDetails(details)}
          </AppText>
        </Stack>
        <Badge
          label={t(`visibilities.${visibility}`)}
          {...BADGE_PROPS[visibility]}
        />
      </Row>
      <AppText numberOfLines={4}>{note.body}</AppText>
    </Card>
  );
};
