import { useTranslation } from 'react-i18next';
import {
  useLatestQueuedWrites,
  useSyncDescription,
} from '../../hooks/sync/useSyncStatus.js';
import { formatDateTime } from '../../utils/format.js';
import { ListGroup, ListRow } from '../index.js';

const QueuedWriteRow = ({ type, effect, queuedAt, record }) => {
  const { t } = useTranslation('sync');
  const description = useSyncDescription(type);
  const effectLabel = t(`effects.${effect}`);
  const time = formatDateTime(queuedAt);

  return description && record ? (
    <ListRow
      title={description.describeRecord(record)}
      subtitle={`${effectLabel} · ${time}`}
    />
  ) : (
    <ListRow title={effectLabel} subtitle={time} />
  );
};

export const QueuedWriteList = () => {
  const { t } = useTranslation('sync');
  const writes = useLatestQueuedWrites();

  if (writes.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('latestWaiting')}>
      {writes.map(({ sequence, ...write }) => (
        <QueuedWriteRow key={sequence} {...write} />
      ))}
    </ListGroup>
  );
};
