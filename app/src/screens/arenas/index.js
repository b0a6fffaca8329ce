import {
  arenaBookingType,
  arenaType,
  formatTimeRange,
} from '@hoofspoor/shared/arenas.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import Fence from 'lucide-react-native/icons/fence';
import { ArenaActions } from '../../components/arenas/ArenaActions.js';
import { ArenaDayView } from '../../components/arenas/ArenaDayView.js';
import { TodayBookingsTile } from '../../components/arenas/TodayBookingsTile.js';
import af from '../../i18n/af/arenas.json';
import en from '../../i18n/en/arenas.json';
import { i18n } from '../../i18n/i18n.js';
import { formatShortDate, joinDetails } from '../../utils/format.js';
import { ownBookingsSource, stableBookingsSource } from './agendaSources.js';
import { ArenaBookingFormScreen } from './ArenaBookingFormScreen.js';
import { ArenaBookingScreen } from './ArenaBookingScreen.js';
import { ArenasScreen } from './ArenasScreen.js';

const NOTICE_KINDS = ['arena_booked', 'arena_moved', 'arena_cancelled'];

const describeSchedule = booking =>
  joinDetails([
    booking.arenaName,
    formatShortDate(toSastDate(booking.startsAt)),
    formatTimeRange(booking),
  ]);

export const arenasFeature = {
  name: 'arenas',
  translations: { en, af },
  recordTypes: [arenaType, arenaBookingType],
  screens: { Arenas: ArenasScreen, ArenaBooking: ArenaBookingScreen },
  fullScreens: { ArenaBookingForm: ArenaBookingFormScreen },
  extensions: {
    'stable.tabs': [
      {
        order: 50,
        key: 'arenas',
        titleKey: 'arenas:title',
        Component: ArenaDayView,
        Footer: ArenaActions,
      },
    ],
    'stable.overview': [{ order: 30, Component: TodayBookingsTile }],
    'stable.agenda': [stableBookingsSource],
    'dashboard.agenda': [ownBookingsSource],
    'inbox.kinds': NOTICE_KINDS.map(kind => ({
      kind,
      icon: Fence,
      describeNotice: params => ({
        title: i18n.t(`arenas:notices.${kind}`, { name: params.actorName }),
        subtitle: describeSchedule(params),
      }),
    })),
    'sync.descriptions': [
      { recordType: arenaType, describeRecord: ({ name }) => name },
      { recordType: arenaBookingType, describeRecord: describeSchedule },
    ],
  },
};
