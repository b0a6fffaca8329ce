import { yardEventType } from '@hoofspoor/shared/yardEvents.js';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DetailRow,
  IconButton,
  PillButton,
  Screen,
  TextCard,
} from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useStable } from '../../hooks/stable/useStables.js';
import { formatShortDate } from '../../utils/format.js';

const YardEvent = ({ event, navigation }) => {
  const { t } = useTranslation('stable');
  const { guardAction } = useFeatureGate('stable');
  const confirmDelete = useConfirmedDelete(yardEventType);
  const stable = useStable(event.stableId);

  const deleteEvent = () =>
    confirmDelete(event, {
      title: t('event.deleteTitle'),
      message: t('event.deleteMessage'),
      onDeleted: () => navigation.goBack(),
    });

  return (
    <Screen
      title={event.title}
      subtitle={stable?.name}
      actions={
        stable?.isManager ? (
          <IconButton
            icon={Pencil}
            label={t('event.edit')}
            onPress={guardAction(() =>
              navigation.navigate('YardEventForm', { eventId: event.id }),
            )}
          />
        ) : null
      }
    >
      <Card>
        <DetailRow
          label={t('labels.date')}
          value={formatShortDate(event.date)}
        />
        <DetailRow label={t('labels.time')} value={event.time} />
        <DetailRow
          label={t('event.audience')}
          value={t(
            event.isVisibleToYard ? 'event.wholeYard' : 'managers.title',
          )}
        />
      </Card>
      <TextCard title={t('labels.notes')} text={event.notes} />
      {stable?.isManager ? (
        <PillButton
          variant="danger"
          icon={Trash}
          label={t('event.delete')}
          onPress={deleteEvent}
        />
      ) : null}
    </Screen>
  );
};

export const YardEventScreen = ({ navigation, route }) => (
  <RecordLoader recordType={yardEventType} id={route.params.eventId}>
    {event => <YardEvent event={event} navigation={navigation} />}
  </RecordLoader>
);
