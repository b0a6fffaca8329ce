import { useTranslation } from 'react-i18next';
import { Card, DetailRow } from '../index.js';

const CONTACT_FIELDS = ['phone', 'email', 'address', 'vatNumber'];

/** `party` is a stable or a client. Renders nothing if it has no details. */
export const ContactCard = ({ party, title }) => {
  const { t } = useTranslation('stable');
  const fields = CONTACT_FIELDS.filter(field => party[field]);
  if (fields.length === 0) {
    return null;
  }
  return (
    <Card title={title}>
      {fields.map(field => (
        <DetailRow
          key={field}
          label={t(`fields.${field}`)}
          value={party[field]}
        />
      ))}
    </Card>
  );
};
