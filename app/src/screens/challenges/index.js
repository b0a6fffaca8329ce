import {
  challengeEntryType,
  challengeType,
} from '@hoofspoor/shared/challenges.js';
import { medalType } from '@hoofspoor/shared/medals.js';
import Award from 'lucide-react-native/icons/award';
import Image from 'lucide-react-native/icons/image';
import {
  ChallengesSection,
  DashboardChallengeCard,
} from '../../components/challenges/ChallengeShortcuts.js';
import { ChallengeViewPrefetcher } from '../../components/challenges/ChallengeViewPrefetcher.js';
import { GroupChallengesTab } from '../../components/challenges/GroupChallengesTab.js';
import { MedalPostContent } from '../../components/medals/MedalPostContent.js';
import { MedalUnlockDialog } from '../../components/medals/MedalUnlockDialog.js';
import af from '../../i18n/af/challenges.json';
import en from '../../i18n/en/challenges.json';
import { formatChallengeTitle } from '../../utils/challengeText.js';
import { ChallengeFormScreen } from './ChallengeFormScreen.js';
import { ChallengesScreen } from './ChallengesScreen.js';
import { CustomChallengeScreen } from './CustomChallengeScreen.js';
import { medalAgendaSource } from './medalAgenda.js';
import { MedalScreen } from './MedalScreen.js';
import { RidePictureScreen } from './RidePictureScreen.js';
import { StandardChallengeScreen } from './StandardChallengeScreen.js';

export const challengesFeature = {
  name: 'challenges',
  translations: { en, af },
  recordTypes: [challengeType, challengeEntryType, medalType],
  screens: {
    Challenges: ChallengesScreen,
    StandardChallenge: StandardChallengeScreen,
    CustomChallenge: CustomChallengeScreen,
  },
  fullScreens: {
    ChallengeForm: ChallengeFormScreen,
    Medal: MedalScreen,
    RidePicture: RidePictureScreen,
  },
  extensions: {
    'app.background': [
      { Component: ChallengeViewPrefetcher },
      { Component: MedalUnlockDialog },
    ],
    'dashboard.shortcuts': [{ order: 50, Component: DashboardChallengeCard }],
    'groups.sections': [{ order: 10, Component: ChallengesSection }],
    'group.tabs': [
      {
        order: 3,
        key: 'challenges',
        titleKey: 'challenges:title',
        Component: GroupChallengesTab,
      },
    ],
    'feed.cards': [{ kind: 'medal', Component: MedalPostContent }],
    'development.timeline': [medalAgendaSource],
    'you.ridingMenu': [
      {
        order: 60,
        icon: Award,
        titleKey: 'challenges:menuTitle',
        subtitleKey: 'challenges:menuSubtitle',
        screen: 'Challenges',
      },
    ],
    'rideDetail.menu': [
      {
        order: 5,
        icon: Image,
        titleKey: 'challenges:picture.share',
        screen: 'RidePicture',
        isVisible: ({ user, ride }) => ride.userId === user.id,
      },
    ],
    'sync.descriptions': [challengeType, challengeEntryType].map(
      recordType => ({
        recordType,
        describeRecord: formatChallengeTitle,
      }),
    ),
  },
};
