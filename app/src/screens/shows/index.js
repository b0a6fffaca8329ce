import { showEntryType } from '@hoofspoor/shared/shows/entries.js';
import Trophy from 'lucide-react-native/icons/trophy';
import af from '../../i18n/af/shows.json';
import en from '../../i18n/en/shows.json';
import { showAgendaSource, showTimelineSource } from './showAgenda.js';
import { ShowAnalyticsScreen } from './ShowAnalyticsScreen.js';
import { ShowEntryFormScreen } from './ShowEntryFormScreen.js';
import { ShowEntryScreen } from './ShowEntryScreen.js';
import { ShowsScreen } from './ShowsScreen.js';

const menuLink = {
  order: 30,
  icon: Trophy,
  titleKey: 'shows:title',
  subtitleKey: 'shows:menuSubtitle',
  screen: 'Shows',
  feature: 'shows',
};

export const showsFeature = {
  name: 'shows',
  translations: { en, af },
  recordTypes: [showEntryType],
  screens: {
    Shows: ShowsScreen,
    ShowEntry: ShowEntryScreen,
    ShowAnalytics: ShowAnalyticsScreen,
  },
  fullScreens: { ShowEntryForm: ShowEntryFormScreen },
  extensions: {
    'dashboard.agenda': [showAgendaSource],
    'development.timeline': [showTimelineSource],
    'you.ridingMenu': [menuLink],
    'horse.menu': [menuLink],
    'sync.descriptions': [
      {
        recordType: showEntryType,
        describeRecord: entry => `${entry.showName} · ${entry.className}`,
      },
    ],
  },
};
