import {
  liveryClientType,
  liveryContractType,
  liveryInvitationType,
} from '@hoofspoor/shared/livery.js';
import Link from 'lucide-react-native/icons/link';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { FirstHorseAlert } from '../../components/livery/FirstHorseAlert.js';
import { HorseContractRows } from '../../components/livery/HorseContractRows.js';
import { InvitationAlert } from '../../components/livery/InvitationAlert.js';
import { LiveryTab } from '../../components/livery/LiveryTab.js';
import { LiveryTile } from '../../components/livery/LiveryTile.js';
import { OnboardButton } from '../../components/livery/OnboardButton.js';
import af from '../../i18n/af/livery.json';
import en from '../../i18n/en/livery.json';
import { i18n } from '../../i18n/i18n.js';
import { arrivalsSource, departuresSource } from './agendaSources.js';
import { LiveryClientFormScreen } from './LiveryClientFormScreen.js';
import { LiveryClientScreen } from './LiveryClientScreen.js';
import { LiveryContractFormScreen } from './LiveryContractFormScreen.js';
import { LiveryContractScreen } from './LiveryContractScreen.js';
import { LiveryOnboardingScreen } from './LiveryOnboardingScreen.js';
import { MyYardScreen } from './MyYardScreen.js';

export const liveryFeature = {
  name: 'livery',
  translations: { en, af },
  recordTypes: [liveryClientType, liveryInvitationType, liveryContractType],
  screens: {
    LiveryClient: LiveryClientScreen,
    LiveryContract: LiveryContractScreen,
    MyYard: MyYardScreen,
  },
  fullScreens: {
    LiveryClientForm: LiveryClientFormScreen,
    LiveryContractForm: LiveryContractFormScreen,
    LiveryOnboarding: LiveryOnboardingScreen,
  },
  extensions: {
    'stable.tabs': [
      {
        order: 20,
        key: 'livery',
        titleKey: 'livery:tab',
        Component: LiveryTab,
        Footer: OnboardButton,
      },
    ],
    'stable.alerts': [{ order: 10, Component: FirstHorseAlert }],
    'stable.overview': [{ order: 40, Component: LiveryTile }],
    'stable.agenda': [arrivalsSource, departuresSource],
    'horse.sections': [{ order: 40, Component: HorseContractRows }],
    'dashboard.alerts': [{ order: 50, Component: InvitationAlert }],
    'you.ridingMenu': [
      {
        order: 70,
        icon: Warehouse,
        titleKey: 'livery:myYard.title',
        subtitleKey: 'livery:myYard.subtitle',
        screen: 'MyYard',
      },
    ],
    'inbox.kinds': [
      {
        kind: 'livery_invited',
        icon: Warehouse,
        describeNotice: ({ stableName }) => ({
          title: i18n.t('livery:invitation.title', { name: stableName }),
          subtitle: i18n.t('livery:myYard.subtitle'),
        }),
      },
      {
        kind: 'livery_linked',
        icon: Link,
        describeNotice: ({ actorName }) => ({
          title: i18n.t('livery:invitation.accepted', { name: actorName }),
        }),
      },
    ],
    'sync.descriptions': [
      {
        recordType: liveryClientType,
        describeRecord: ({ name }) => i18n.t('livery:sync.client', { name }),
      },
      {
        recordType: liveryInvitationType,
        describeRecord: () => i18n.t('livery:sync.invitation'),
      },
      {
        recordType: liveryContractType,
        describeRecord: ({ horseName }) =>
          i18n.t('livery:sync.contract', { name: horseName }),
      },
    ],
  },
};
