import {
  healthRecordType,
  isHealthUnlocked,
} from '@hoofspoor/shared/health/records.js';
import BellRing from 'lucide-react-native/icons/bell-ring';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { CareAlertScheduler } from '../../components/health/CareAlertScheduler.js';
import { CareSection } from '../../components/health/CareSection.js';
import { DueCareBanner } from '../../components/health/DueCareBanner.js';
import { careAgendaSource } from '../../hooks/health/careAgendaSource.js';
import { CARE_ALERTS_SETTING } from '../../hooks/health/useCareAlerts.js';
import af from '../../i18n/af/health.json';
import en from '../../i18n/en/health.json';
import { careAlertsModule } from '../../store/health/careAlerts.js';
import { formatCareName } from '../../utils/careText.js';
import { formatDate } from '../../utils/format.js';
import { EditHealthRecordScreen } from './EditHealthRecordScreen.js';
import { HealthFormScreen } from './HealthFormScreen.js';
import { HealthRecordScreen } from './HealthRecordScreen.js';
import { HealthScreen } from './HealthScreen.js';
import { RemindersScreen } from './RemindersScreen.js';

export const healthFeature = {
  name: 'health',
  translations: { en, af },
  recordTypes: [healthRecordType],
  storeModules: [careAlertsModule],
  screens: {
    Health: HealthScreen,
    HealthRecord: HealthRecordScreen,
    Reminders: RemindersScreen,
  },
  fullScreens: {
    HealthForm: HealthFormScreen,
    EditHealthRecord: EditHealthRecordScreen,
  },
  extensions: {
    'app.background': [{ Component: CareAlertScheduler }],
    'dashboard.alerts': [{ order: 20, Component: DueCareBanner }],
    'dashboard.agenda': [careAgendaSource],
    'horse.sections': [{ order: 10, Component: CareSection }],
    'horse.menu': [
      {
        order: 0,
        icon: HeartPulse,
        titleKey: 'health:timeline.title',
        subtitleKey: 'health:timeline.menuSubtitle',
        screen: 'Health',
        isUnlocked: ({ user, horse }) => isHealthUnlocked(user, horse),
      },
    ],
    'you.ridingMenu': [
      {
        order: 5,
        icon: BellRing,
        titleKey: 'health:reminders.title',
        subtitleKey: 'health:reminders.menuSubtitle',
        screen: 'Reminders',
      },
    ],
    'settings.notifications': [
      {
        order: 10,
        settingName: CARE_ALERTS_SETTING,
        titleKey: 'health:reminders.title',
        subtitleKey: 'health:alerts.settingSubtitle',
      },
    ],
    'sync.descriptions': [
      {
        recordType: healthRecordType,
        describeRecord: record =>
          `${formatCareName(record)} · ${formatDate(record.date)}`,
      },
    ],
  },
};
