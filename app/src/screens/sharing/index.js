import {
  horseShareType,
  horseTransferType,
} from '@hoofspoor/shared/horseShares.js';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { InvitationsBanner } from '../../components/sharing/InvitationsBanner.js';
import af from '../../i18n/af/sharing.json';
import en from '../../i18n/en/sharing.json';
import { i18n } from '../../i18n/i18n.js';
import { HorseTeamScreen } from './HorseTeamScreen.js';
import { ShareHorseScreen } from './ShareHorseScreen.js';
import { TransferHorseScreen } from './TransferHorseScreen.js';

const NOTICE_ICONS = {
  share_accepted: UserCheck,
  share_declined: UserX,
  share_left: UserMinus,
  share_revoked: UserMinus,
  share_role_changed: Users,
  transfer_accepted: ArrowRightLeft,
  transfer_declined: UserX,
  horse_transferred: ArrowRightLeft,
};

const noticeKinds = Object.entries(NOTICE_ICONS).map(([kind, icon]) => ({
  kind,
  icon,
  describeNotice: ({ name, horseName, role }) => ({
    title: i18n.t(`sharing:notices.${kind}`, {
      name,
      horseName,
      role: role && i18n.t(`horses:roles.${role}`),
    }),
  }),
}));

export const sharingFeature = {
  name: 'sharing',
  translations: { en, af },
  recordTypes: [horseShareType, horseTransferType],
  screens: { HorseTeam: HorseTeamScreen },
  fullScreens: {
    ShareHorse: ShareHorseScreen,
    TransferHorse: TransferHorseScreen,
  },
  extensions: {
    'dashboard.alerts': [{ order: 30, Component: InvitationsBanner }],
    'horses.alerts': [{ Component: InvitationsBanner }],
    'horse.menu': [
      {
        order: 80,
        icon: UserPlus,
        titleKey: 'sharing:menu.share',
        subtitleKey: 'sharing:menu.shareSubtitle',
        screen: 'HorseTeam',
        isVisible: ({ horse }) => horse.role === 'owner',
      },
      {
        order: 80,
        icon: Users,
        titleKey: 'sharing:team.title',
        subtitleKey: 'sharing:menu.teamSubtitle',
        screen: 'HorseTeam',
        isVisible: ({ horse }) => horse.role !== 'owner',
      },
    ],
    'inbox.kinds': noticeKinds,
    'sync.descriptions': [
      {
        recordType: horseShareType,
        describeRecord: ({ horseName }) =>
          i18n.t('sharing:sync.share', { horseName }),
      },
      {
        recordType: horseTransferType,
        describeRecord: ({ horseName }) =>
          i18n.t('sharing:sync.transfer', { horseName }),
      },
    ],
  },
};
