import { arenaBookingType, formatTimeRange } from '@hoofspoor/shared/arenas.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  DetailRow,
  IconButton,
  PillButton,
  Screen,
} from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useSastToday } from '../../hooks/useToday.js';
import { formatShortDate } from '../../utils/format.js';

const ArenaBooking = ({ booking, navigation }) => {
  const { t } = useTranslation('arenas');
  const today = useSastToday();
  const confirmDelete = useConfirmedDelete(arenaBookingType);
  const { kind, stableId } = booking;
  const date = toSastDate(booking.startsAt);

  const cancelBooking = () =>
    confirmDelete(booking, {
      title: t(`${kind}.cancelTitle`),
      message: t('cancelMessage'),
      confirmLabel: t(`${kind}.cancel`),
      cancelLabel: t('keep'),
      onDeleted: () => navigation.goBack(),
    });

  return (
    <Screen
      title={booking.arenaName}
      subtitle={t(`${kind}.title`)}
      actions={
        date >= today ? (
          <IconButton
            icon={Pencil}
            label={t(`${kind}.edit`)}
            onPress={() =>
              navigation.navigate('ArenaBookingForm', {
                stableId,
                bookingId: booking.id,
              })
            }
          />
        ) : null
      }
      footer={
        <PillButton
          variant="danger"
          label={t(`${kind}.cancel`)}
          onPress={cancelBooking}
        />
      }
    >
      {booking.isPending ? (
        <Banner
          tone="warning"
          title={t('notConfirmed')}
          message={t('notConfirmedMessage')}
        />
      ) : (
        <Banner tone="success" message={t('confirmed')} />
      )}
      <Card>
        <DetailRow label={t('labels.date')} value={formatShortDate(date)} />
        <DetailRow label={t('labels.time')} value={formatTimeRange(booking)} />
        <DetailRow label={t('fields.rider')} value={booking.userName} />
        <DetailRow label={t('labels.horse')} value={booking.horseName} />
        <DetailRow label={t(`${kind}.note`)} value={booking.note} />
      </Card>
    </Screen>
  );
};

export const ArenaBookingScreen = ({ navigation, route }) => (
  <RecordLoader recordType={arenaBookingType} id={route.params.bookingId}>
    {booking => <ArenaBooking booking={booking} navigation={navigation} />}
  </RecordLoader>
);
