import { stableStaffType, stableType } from '@hoofspoor/shared/stables.js';
import { yardEventType } from '@hoofspoor/shared/yardEvents.js';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { AddEventButton } from '../../components/stable/AddEventButton.js';
import { CalendarTab } from '../../components/stable/CalendarTab.js';
import { CareDueTile } from '../../components/stable/CareDueTile.js';
import { OverviewTab } from '../../components/stable/OverviewTab.js';
import { StableShortcuts } from '../../components/stable/StableShortcuts.js';
import { TodaySection } from '../../components/stable/TodaySection.js';
import { YardGroupRow } from '../../components/stable/YardGroupRow.js';
import { yardCareAgendaSource } from '../../hooks/stable/yardCareAgendaSource.js';
import af from '../../i18n/af/stable.json';
import en from '../../i18n/en/stable.json';
import { i18n } from '../../i18n/i18n.js';
import { yardEventsSource } from './agendaSources.js';
import { StableFormScreen } from './StableFormScreen.js';
import { StableScreen } from './StableScreen.js';
import { StableSettingsScreen } from './StableSettingsScreen.js';
import { YardEventFormScreen } from './YardEventFormScreen.js';
import { YardEventScreen } from './YardEventScreen.js';

export const stableFeature = {
  name: 'stable',
  translations: { en, af },
  recordTypes: [stableType, stableStaffType, yardEventType],
  screens: {
    Stable: StableScreen,
    StableSettings: StableSettingsScreen,
    YardEvent: YardEventScreen,
  },
  fullScreens: {
    StableForm: StableFormScreen,
    YardEventForm: YardEventFormScreen,
  },
  extensions: {
    'you.workMenu': [
      {
        order: 10,
        icon: Warehouse,
        titleKey: 'stable:title',
        subtitleKey: 'stable:menuSubtitle',
        screen: 'Stable',
        feature: 'stable',
      },
    ],
    'stable.tabs': [
      {
        order: 0,
        key: 'overview',
        titleKey: 'stable:overview.tab',
        Component: OverviewTab,
      },
      {
        order: 60,
        key: 'calendar',
        titleKey: 'stable:calendar.tab',
        Component: CalendarTab,
        Footer: AddEventButton,
      },
    ],
    'stable.sections': [
      { order: 10, Component: YardGroupRow },
      { order: 20, Component: TodaySection },
    ],
    'stable.overview': [{ order: 20, Component: CareDueTile }],
    'stable.agenda': [yardEventsSource, yardCareAgendaSource],
    'dashboard.shortcuts': [{ order: 30, Component: StableShortcuts }],
    'sync.descriptions': [
      { recordType: yardEventType, describeRecord: ({ title }) => title },
      {
        recordType: stableType,
        describeRecord: ({ name }) => i18n.t('stable:sync.stable', { name }),
      },
      {
        recordType: stableStaffType,
        describeRecord: ({ displayName }) =>
          i18n.t('stable:sync.manager', { name: displayName }),
      },
    ],
  },
};
