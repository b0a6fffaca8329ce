import { lungeLogType } from '@hoofspoor/shared/lunge/logs.js';
import Timer from 'lucide-react-native/icons/timer';
import { AppState } from 'react-native';
import { LungeSection } from '../../components/lunge/LungeSection.js';
import { LungeStrip } from '../../components/lunge/LungeStrip.js';
import { WorkloadSection } from '../../components/lunge/WorkloadSection.js';
import af from '../../i18n/af/lunge.json';
import en from '../../i18n/en/lunge.json';
import { i18n } from '../../i18n/i18n.js';
import { LUNGE_ALERTS_SETTING } from '../../store/lunge/lungeBackground.js';
import { createLungeTimerModule } from '../../store/lunge/lungeTimer.js';
import { formatDate } from '../../utils/format.js';
import { lungeAgendaSource, lungeTimelineSource } from './lungeAgenda.js';
import { LungeLogFormScreen } from './LungeLogFormScreen.js';
import { LungeLogScreen } from './LungeLogScreen.js';
import { LungeLogsScreen } from './LungeLogsScreen.js';
import { LungeTimerScreen } from './LungeTimerScreen.js';

const lungeTimerModule = createLungeTimerModule({
  isAppActive: () => AppState.currentState === 'active',
  buildNotifications: () => ({
    service: {
      title: i18n.t('lunge:title'),
      body: i18n.t('lunge:alert.running'),
    },
    end: {
      channel: { id: 'lunge', name: i18n.t('lunge:alert.setting') },
      title: i18n.t('lunge:alert.title'),
      body: i18n.t('lunge:alert.body'),
      data: { screen: 'LungeTimer' },
    },
  }),
});

export const lungeFeature = {
  name: 'lunge',
  translations: { en, af },
  recordTypes: [lungeLogType],
  storeModules: [lungeTimerModule],
  screens: { LungeLogs: LungeLogsScreen, LungeLog: LungeLogScreen },
  fullScreens: {
    LungeTimer: LungeTimerScreen,
    LungeLogForm: LungeLogFormScreen,
  },
  extensions: {
    'tabBar.strips': [{ order: 20, Component: LungeStrip }],
    'dashboard.agenda': [lungeAgendaSource],
    'development.timeline': [lungeTimelineSource],
    'horse.sections': [
      { order: 25, Component: LungeSection },
      { order: 30, Component: WorkloadSection },
    ],
    'ride.menu': [
      {
        order: 10,
        icon: Timer,
        titleKey: 'lunge:title',
        subtitleKey: 'lunge:menuSubtitle',
        screen: 'LungeTimer',
      },
    ],
    'settings.notifications': [
      {
        order: 30,
        settingName: LUNGE_ALERTS_SETTING,
        titleKey: 'lunge:alert.setting',
        subtitleKey: 'lunge:alert.settingSubtitle',
      },
    ],
    'sync.descriptions': [
      {
        recordType: lungeLogType,
        describeRecord: log =>
          `${i18n.t('lunge:lunging')} · ${formatDate(log.date)}`,
      },
    ],
  },
};
