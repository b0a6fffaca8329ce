import { recorderModule } from './recorder.js';
import { rideDraftsModule } from './rideDrafts.js';
import { rideTracksModule } from './rideTracks.js';

export const rideStoreModules = [
  rideTracksModule,
  rideDraftsModule,
  recorderModule,
];
