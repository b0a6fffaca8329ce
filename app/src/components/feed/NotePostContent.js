import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { kindColors } from '../../constants/theme.js';
import { joinDetails } from '../../utils/format.js';
import { AppText, Card, ColorDot, Row, Stack } from '../index.js';

export const NotePostContent = ({ post: { note } }) => {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  return (
    <Card
      gap="sm"
      onPress={() => navigation.navigate('Note', { noteId: note.id })}
    >
      <Row>
        <ColorDot color={kindColors.note} />
        <Stack isFlexible>
          <AppText variant="label" tone="secondary">
            {joinDetails([t('note'), note.horseName])}
          </AppText>
        </Stack>
      </Row>
      <AppText numberOfLines={6}>{note.body}</AppText>
    </Card>
  );
};
