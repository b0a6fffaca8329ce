import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import { HorseIcon } from '../components/index.js';

export const TABS = [
  {
    name: 'WeekTab',
    homeScreen: 'Dashboard',
    labelKey: 'you:tabs.week',
    icon: CalendarDays,
  },
  {
    name: 'HorsesTab',
    homeScreen: 'Horses',
    labelKey: 'you:tabs.horses',
    icon: HorseIcon,
  },
  {
    name: 'RideTab',
    homeScreen: 'RideHome',
    labelKey: 'you:tabs.ride',
    icon: Route,
  },
  {
    name: 'GroupsTab',
    homeScreen: 'Groups',
    labelKey: 'you:tabs.groups',
    icon: Users,
  },
  {
    name: 'YouTab',
    homeScreen: 'You',
    labelKey: 'you:tabs.you',
    icon: CircleUserRound,
    isProfile: true,
  },
];
