import { getDueMonth } from '@hoofspoor/shared/books/monthEnd.js';
import { createBooksYard } from '../support/booksFlows.js';
import { getRelativeDate } from '../support/dates.js';
import { test } from '../support/flows.js';
import {
  createCoachingGroup,
  PHONE_OPTIONS,
  postBooking,
  postReport,
  postSlot,
  postWeeklySlots,
} from '../support/lessons.js';
import { postHorse, postRecord } from '../support/records.js';
import { postLungeLog, postShowEntry } from '../support/training.js';
import { buildBookingValues } from '../support/yard.js';

const PERSON_NAME = 'Marelize Janse van Rensburg-Oosthuizen';
const HORSE_NAME = 'Kalahari Sultana van die Hoëveld Stoet';
const FEED_NAME = 'Hoëveselkorrels vir ouer perde';
const ARENA_NAME = 'Groot binnenshuise dresseerarena';
const SHOW_NAME = 'Noord-Vrystaatse Lentekampioenskappe';
const BACK = 'Terug';
const CLOSE = 'Maak toe';

// A path lists the controls to tap, starting from the Dashboard.
const MANAGER_PATHS = {
  feed: [
    'Stalbestuur',
    'Lae voorraad',
    'Voerkamerlys',
    BACK,
    'Voerplanne',
    HORSE_NAME,
    BACK,
    BACK,
    FEED_NAME,
    'Aflewering',
    CLOSE,
    'Wysig voer',
  ],
  livery: [
    'Stalbestuur',
    'per maand',
    'Verander fooie',
    CLOSE,
    HORSE_NAME,
    'Wysig kontrak',
    BACK,
    PERSON_NAME,
    'Neem ’n perd in',
  ],
  invoices: [
    'Stalbestuur',
    'Aan jou verskuldig',
    'Maandeinde',
    BACK,
    'Ekstras',
    'Nuwe ekstra',
    BACK,
    BACK,
    'Nuwe faktuur',
    BACK,
    'CSV',
    CLOSE,
    'INV-0001',
    'Teken betaling aan',
  ],
  expenses: [
    'Stalbestuur',
    'Tot dusver',
    'Koste-ontleding',
    BACK,
    FEED_NAME,
    'Wysig uitgawe',
  ],
  schedule: [
    'Stalbestuur',
    'Arenas vandag',
    PERSON_NAME,
    BACK,
    'Kalender',
    'Stalinstellings',
    'Wysig stal',
  ],
};
const CLIENT_PATH = [
  'My stal',
  'INV-0001',
  BACK,
  'Bespreek arena',
  'Bespreek arena',
];
const COACH_PATHS = {
  diary: [
    'Afrigtersdagboek',
    '10:00–10:45',
    'Wysig lestyd',
    BACK,
    'Skryf verslag',
    BACK,
    BACK,
    'Leerlinge',
    PERSON_NAME,
  ],
  shows: [
    /Jy$/,
    'Skoue',
    SHOW_NAME,
    'Wysig inskrywing',
    BACK,
    BACK,
    'Prestasie',
  ],
  training: [
    /^Perde$/,
    HORSE_NAME,
    /^Ry$/,
    'Oefeninge',
    'Trot poles',
    BACK,
    BACK,
    'Longeerklok',
    'Longeerlogboek',
    HORSE_NAME,
    BACK,
    BACK,
    /^Begin$/,
  ],
};
const PUPIL_PATH = [
  /Jy$/,
  /^Lesse/,
  'Bespreek ’n les',
  '10:00',
  CLOSE,
  BACK,
  'Ontwikkeling',
  'Les met',
];

const createYardWithLongNames = async server => {
  const { yard, books } = await createBooksYard(server, {
    name: 'Môrewag Ruitersentrum en Stallingsplaas',
  });
  const { client, user } = await yard.addLinkedClient({ name: PERSON_NAME });
  const contract = await yard.addContract(client, {
    horseName: HORSE_NAME,
    monthlyFeeCents: 112_450_50,
  });
  const phoneDate = getRelativeDate(1);
  const arena = await yard.addArena({ name: ARENA_NAME });
  await postRecord(user, 'arena-bookings', {
    stableId: yard.stable.id,
    ...buildBookingValues(arena, phoneDate, '10:00', '11:00'),
  });
  await yard.addFeedPlan(await yard.addFeedItem({ name: FEED_NAME }), {
    contractId: contract.id,
  });
  await books.runMonthEnd(getDueMonth(phoneDate));
  await books.sendAllDrafts();
  await books.addExtra(contract);
  await books.addExpense({ date: phoneDate, description: FEED_NAME });
  return { manager: yard.manager, client: user };
};

const createLessonsWithLongNames = async server => {
  const { coach, addRider } = await createCoachingGroup(server);
  const pupil = await addRider({ displayName: PERSON_NAME });
  const [slot] = await postWeeklySlots(coach, 3);
  await postBooking(pupil, slot);
  const pastSlot = await postSlot(coach, { dayOffset: -6, venue: ARENA_NAME });
  await postReport(
    coach,
    await postBooking(coach, pastSlot, { riderId: pupil.id }),
  );
  const date = getRelativeDate(-3);
  await postLungeLog(pupil, await postHorse(pupil, { name: HORSE_NAME }), {
    date,
  });
  const coachHorse = await postHorse(coach, { name: HORSE_NAME });
  await postLungeLog(coach, coachHorse, { date });
  await postShowEntry(coach, coachHorse, {
    date,
    showName: SHOW_NAME,
    score: 67.5,
    placing: 2,
  });
  return { coach, pupil };
};

const checkPath = async ({ openPhone, user, pathName, path }) => {
  const phone = await openPhone({
    ...PHONE_OPTIONS,
    user,
    locale: 'af-ZA',
    textScale: 1.3,
  });
  for (const [stepIndex, name] of path.entries()) {
    const control = phone.page
      .getByRole('button', { name })
      .or(phone.page.getByRole('tab', { name }));
    await control.last().click();
    if (name !== BACK && name !== CLOSE) {
      await phone.checkScreen(`yard-tour-${pathName}-${stepIndex}`);
    }
  }
};

for (const [pathName, path] of Object.entries(MANAGER_PATHS)) {
  test(`a manager's ${pathName} screens fit large Afrikaans text`, async ({
    server,
    openPhone,
  }) => {
    const { manager } = await createYardWithLongNames(server);
    await checkPath({ openPhone, user: manager, pathName, path });
  });
}

test("a client's screens fit large Afrikaans text", async ({
  server,
  openPhone,
}) => {
  const { client } = await createYardWithLongNames(server);
  await checkPath({
    openPhone,
    user: client,
    pathName: 'client',
    path: CLIENT_PATH,
  });
});

for (const [pathName, path] of Object.entries(COACH_PATHS)) {
  test(`a coach's ${pathName} screens fit large Afrikaans text`, async ({
    server,
    openPhone,
  }) => {
    const { coach } = await createLessonsWithLongNames(server);
    await checkPath({ openPhone, user: coach, pathName, path });
  });
}

test("a pupil's screens fit large Afrikaans text", async ({
  server,
  openPhone,
}) => {
  const { pupil } = await createLessonsWithLongNames(server);
  await checkPath({
    openPhone,
    user: pupil,
    pathName: 'pupil',
    path: PUPIL_PATH,
  });
});
