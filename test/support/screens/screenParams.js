import { getLocalToday } from '@hoofspoor/shared/dates.js';
import { EXERCISES } from '@hoofspoor/shared/exercises/index.js';
import { toContractRecipient } from '@hoofspoor/shared/feedStock.js';
import { listContributions } from '../../../app/src/navigation/features.js';

const selectId = (paramName, typeName, predicate) => findRecord => ({
  [paramName]: findRecord(typeName, predicate).id,
});

const selectClient = selectId('clientId', 'livery-clients');
const selectContract = selectId('contractId', 'livery-contracts');
const selectGroup = selectId('groupId', 'groups');
const selectHealthRecord = selectId('recordId', 'health-records');
const selectHorse = selectId(
  'horseId',
  'horses',
  ({ role }) => role === 'owner',
);
const selectLesson = selectId('bookingId', 'lesson-bookings');
const selectOuting = selectId('outingId', 'outings');
const selectRide = selectId(
  'rideId',
  'rides',
  (ride, userId) => ride.userId === userId && ride.source !== 'manual',
);
const selectStable = selectId('stableId', 'stables');
const selectStableMonth = findRecord => ({
  ...selectStable(findRecord),
  month: getLocalToday().slice(0, 7),
});

/** The screens that require route params. Every other screen opens without any. */
const PARAM_SELECTORS = {
  ArenaBooking: selectId('bookingId', 'arena-bookings'),
  ArenaBookingForm: findRecord => {
    const { id, stableId } = findRecord('arena-bookings');
    return { bookingId: id, stableId };
  },
  Arenas: selectStable,
  ChallengeForm: selectGroup,
  CostAnalysis: selectStableMonth,
  CustomChallenge: selectId(
    'challengeId',
    'challenges',
    ({ groupId }) => groupId,
  ),
  EditHealthRecord: selectHealthRecord,
  EditRide: selectRide,
  Exercise: () => ({ exerciseId: EXERCISES.find(({ layout }) => layout).id }),
  Expense: selectId('expenseId', 'expenses'),
  ExpenseForm: selectStable,
  ExtraForm: selectStable,
  Extras: selectStable,
  FeedItem: selectId('feedItemId', 'feed-items'),
  FeedPlan: findRecord => ({
    recipient: toContractRecipient(findRecord('livery-contracts')),
  }),
  FeedPlans: selectStable,
  FeedRoomSheet: selectStable,
  Group: selectGroup,
  GroupMembers: selectGroup,
  Health: selectHorse,
  HealthRecord: selectHealthRecord,
  HorseProfile: selectHorse,
  HorseTeam: selectHorse,
  Invoice: selectId('invoiceId', 'invoices'),
  InvoiceForm: selectStable,
  Lesson: selectLesson,
  LessonReportForm: selectLesson,
  LessonSlot: selectId('slotId', 'lesson-slots'),
  LessonSlotForm: () => ({ date: getLocalToday() }),
  LiveryClient: selectClient,
  LiveryClientForm: selectClient,
  LiveryContract: selectContract,
  LiveryContractForm: selectContract,
  LiveryOnboarding: selectStable,
  LocationNeeded: () => ({ permission: 'denied' }),
  LungeLog: selectId('logId', 'lunge-logs'),
  Medal: selectId('medalId', 'medals'),
  MonthEnd: selectStableMonth,
  Note: selectId('noteId', 'notes'),
  Outing: selectOuting,
  PackingList: selectOuting,
  Pupil: findRecord => ({ pupilId: findRecord('lesson-bookings').pupilId }),
  RideAnalysis: selectRide,
  RideDetail: selectRide,
  RidePicture: selectRide,
  SharedRide: findRecord => ({
    rideId: findRecord('ride-shares', ({ ride }) => ride).rideId,
  }),
  ShareHorse: selectHorse,
  ShareToGroups: selectRide,
  ShowEntry: selectId('entryId', 'show-entries'),
  StableSettings: selectStable,
  StandardChallenge: () => ({ period: 'weekly', metric: 'distance' }),
  TrailDetail: selectId('trailId', 'trails'),
  TransferHorse: selectHorse,
  TrimRide: selectRide,
  YardEvent: selectId('eventId', 'yard-events'),
  YardEventForm: selectStable,
};

/** Returns a function from a screen name to route params that refer to records in `store`. */
export const loadParamsSelector = async store => {
  const recordsByType = {};
  for (const recordType of listContributions('recordTypes')) {
    recordsByType[recordType.name] = await store.listRecords(recordType);
  }
  const findRecord = (typeName, predicate = () => true) => {
    const match = recordsByType[typeName].find(record =>
      predicate(record, store.userId),
    );
    if (!match) {
      throw new Error(`the demo account has no matching "${typeName}" record`);
    }
    return match;
  };
  return screenName => PARAM_SELECTORS[screenName]?.(findRecord) ?? {};
};
