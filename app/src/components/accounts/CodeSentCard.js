import Mail from 'lucide-react-native/icons/mail';
import { AppText, Card, TintedIcon, Row, Stack } from '../index.js';

export const CodeSentCard = ({ message, email }) => (
  <Card>
    <Row gap="md">
      <TintedIcon icon={Mail} />
      <Stack gap="xxs" isFlexible>
        <AppText variant="bodyStrong">{email}</AppText>
        <AppText variant="detail" tone="secondary">
          {message}
        </AppText>
      </Stack>
    </Row>
  </Card>
);
