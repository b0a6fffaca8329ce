import { rideType } from '@hoofspoor/shared/rides.js';
import { DraftsBanner } from '../../components/rides/DraftsBanner.js';
import { RecentRidesSection } from '../../components/rides/RecentRidesSection.js';
import { RecordingStrip } from '../../components/rides/RecordingStrip.js';
import { RecordingRestorer } from '../../components/rides/RecordingRestorer.js';
import af from '../../i18n/af/rides.json';
import en from '../../i18n/en/rides.json';
import { rideStoreModules } from '../../store/rides/index.js';
import { formatRideStart, formatRideTitle } from '../../utils/rideText.js';
import { EditRideScreen } from './EditRideScreen.js';
import { LocationNeededScreen } from './LocationNeededScreen.js';
import { ManualRideScreen } from './ManualRideScreen.js';
import { RecordScreen } from './RecordScreen.js';
import { rideAgendaSource } from './rideAgenda.js';
import { RideDetailScreen } from './RideDetailScreen.js';
import { RideHomeScreen } from './RideHomeScreen.js';
import { RidesScreen } from './RidesScreen.js';
import { SaveRideScreen } from './SaveRideScreen.js';
import { UnsavedRidesScreen } from './UnsavedRidesScreen.js';

export const ridesFeature = {
  name: 'rides',
  translations: { en, af },
  recordTypes: [rideType],
  storeModules: rideStoreModules,
  screens: {
    RideHome: RideHomeScreen,
    Rides: RidesScreen,
    RideDetail: RideDetailScreen,
    UnsavedRides: UnsavedRidesScreen,
  },
  fullScreens: {
    Record: RecordScreen,
    LocationNeeded: LocationNeededScreen,
    SaveRide: SaveRideScreen,
    ManualRide: ManualRideScreen,
    EditRide: EditRideScreen,
  },
  extensions: {
    'app.background': [{ Component: RecordingRestorer }],
    'tabBar.strips': [{ Component: RecordingStrip }],
    'dashboard.alerts': [{ Component: DraftsBanner }],
    'dashboard.agenda': [rideAgendaSource],
    'horse.sections': [{ order: 20, Component: RecentRidesSection }],
    'sync.descriptions': [
      {
        recordType: rideType,
        describeRecord: ride =>
          `${formatRideTitle(ride)} · ${formatRideStart(ride)}`,
      },
    ],
  },
};
