import { useTranslation } from 'react-i18next';
import { Avatar, ListGroup, ListRow } from '../index.js';

export const PupilList = ({ pupils, onSelect }) => {
  const { t } = useTranslation('lessons');
  return (
    <ListGroup>
      {pupils.map(pupil => (
        <ListRow
          key={pupil.id}
          leading={<Avatar name={pupil.name} size={40} />}
          title={pupil.name}
          subtitle={pupil.isGuest ? t('pupils.guest') : undefined}
          onPress={() => onSelect(pupil)}
        />
      ))}
    </ListGroup>
  );
};
