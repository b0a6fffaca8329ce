import {
  addDaysToDate,
  getLocalToday,
  getWeekStart,
} from '@hoofspoor/shared/dates.js';
import Clock from 'lucide-react-native/icons/clock';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  usePrefetchedViews,
  useServerView,
} from '../../hooks/data/useServerView.js';
import { openDialer } from '../../utils/dialer.js';
import { formatWeekday } from '../../utils/format.js';
import { ListGroup, ListRow } from '../index.js';

const SUPPORT_PATH = '/api/support';

/** `weekdayIndex` is 0 for Monday. */
const formatWeekdayIndex = weekdayIndex =>
  formatWeekday(addDaysToDate(getWeekStart(getLocalToday()), weekdayIndex), {
    width: 'long',
  });

export const SupportPrefetcher = () => {
  usePrefetchedViews([SUPPORT_PATH]);
  return null;
};

export const SupportRows = () => {
  const { t } = useTranslation('settings');
  const { data: support } = useServerView(SUPPORT_PATH);

  if (!support) {
    return (
      <ListGroup title={t('sections.support')}>
        <ListRow icon={LifeBuoy} title={t('support.notLoaded')} />
      </ListGroup>
    );
  }
  const [first, last] = support.weekdayRange.map(formatWeekdayIndex);
  const [start, end] = support.timeRange;
  return (
    <ListGroup title={t('sections.support')}>
      <ListRow
        icon={LifeBuoy}
        title={t('support.email')}
        subtitle={support.email}
        onPress={() => Linking.openURL(`mailto:${support.email}`)}
      />
      {support.phone ? (
        <ListRow
          icon={Phone}
          title={t('support.phone')}
          subtitle={support.phone}
          onPress={() => openDialer(support.phone)}
        />
      ) : null}
      <ListRow
        icon={Clock}
        title={t('support.days', { first, last })}
        subtitle={t('support.hours', { start, end })}
      />
    </ListGroup>
  );
};
