import { AppText } from '../layout/AppText.js';
import { Card } from '../layout/Card.js';

/** Selectable text that a user wrote. Renders nothing without `text`. */
export const TextCard = ({ title, text }) =>
  text ? (
    <Card title={title}>
      <AppText selectable>{text}</AppText>
    </Card>
  ) : null;
