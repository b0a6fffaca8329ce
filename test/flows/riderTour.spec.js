import { postChallenge } from '../support/challenges.js';
import { getRelativeDate } from '../support/dates.js';
import { expect, test } from '../support/flows.js';
import { postHealthRecord } from '../support/health.js';
import { inviteToHorse, shareHorse } from '../support/horseShares.js';
import { postOuting } from '../support/outings.js';
import { postHorse, postRecord } from '../support/records.js';
import { createRecordedRide } from '../support/rideFlows.js';
import { postTrail } from '../support/trailFixtures.js';

const HORSE_NAME = 'Kalahari Sultana van die Hoëveld Stoet';
const GROUP_NAME = 'Noord-Vrystaatse Uithouritvereniging';
const TRAIL_NAME = 'Magaliesberg se noordelike hange';

// Each tab lists paths from its home screen. A path lists the controls to tap.
const PATHS_BY_TAB = {
  Week: [['Inkassie']],
  Perde: [
    [HORSE_NAME, 'Gesondheid', 'Voeg rekord by'],
    [HORSE_NAME, 'Hoefsmid', 'Wysig rekord'],
    [HORSE_NAME, 'Deel perd', 'Nooi iemand'],
    [HORSE_NAME, 'Deel perd', 'Dra oor'],
    [HORSE_NAME, 'Wysig perd'],
  ],
  Ry: [
    ['Ritgeskiedenis'],
    [HORSE_NAME, 'Ontleed rit'],
    [HORSE_NAME, 'Knip rit'],
    [HORSE_NAME, 'Deel met groepe'],
    ['Tik ’n rit self in'],
    ['Roetes', TRAIL_NAME],
  ],
  Groepe: [[GROUP_NAME, 'Lede'], ['Weeklikse afstand'], ['Prestasies']],
  Jy: [
    ['Herinnerings'],
    ['Uitstappies', 'Uithourit', 'Paklys'],
    ['Uitdagings en medaljes'],
    ['Notas', 'Skryf ’n nota'],
    ['Jou plan'],
    ['Sinkronisering'],
    ['Instellings', 'Skrap rekening'],
  ],
};

const createRiderWithLongNames = async server => {
  const user = await server.createUser({
    tier: 'basic',
    displayName: 'Marelize Janse van Rensburg-Oosthuizen',
  });
  const otherUser = await server.createUser({
    displayName: 'Nomthandazo van der Westhuizen',
  });
  const horse = await postHorse(user, {
    name: HORSE_NAME,
    microchipNumber: '710098100204417',
  });
  await shareHorse(user, horse, otherUser, 'co_owner');
  await shareHorse(otherUser, await postHorse(otherUser), user, 'co_owner');
  await inviteToHorse(otherUser, await postHorse(otherUser), user.email);
  await postHealthRecord(user, horse, { nextDue: getRelativeDate(-2) });
  await postOuting(user, horse, { type: 'endurance' });
  await postTrail(user, { name: TRAIL_NAME });
  await postRecord(user, 'notes', { horseId: horse.id, body: 'Hartklop 56.' });
  await createRecordedRide({ ...user, horseIds: {} }, { horseId: horse.id });
  const group = await postRecord(user, 'groups', {
    name: GROUP_NAME,
    kind: 'friends',
  });
  await postChallenge(user, group, { title: TRAIL_NAME });
  return user;
};

const formatScreenName = labels =>
  ['tour', ...labels.map(label => label.slice(0, 10))]
    .join('-')
    .toLowerCase()
    .replace(/[^a-z]+/g, '-');

for (const [tabName, paths] of Object.entries(PATHS_BY_TAB)) {
  test(`the screens of the ${tabName} tab fit Afrikaans, long names and large text`, async ({
    server,
    openPhone,
  }) => {
    test.slow();
    const phone = await openPhone({
      user: await createRiderWithLongNames(server),
      locale: 'af-ZA',
      textScale: 1.3,
    });
    const { page } = phone;
    const checkedScreenNames = new Set();
    await expect(
      page.getByRole('checkbox', { name: HORSE_NAME }),
    ).toBeVisible();
    await phone.openTab(tabName);
    await phone.checkScreen(formatScreenName([tabName]));

    for (const path of paths) {
      for (const [index, name] of path.entries()) {
        await page.getByRole('button', { name }).first().click();
        const screenName = formatScreenName([
          tabName,
          ...path.slice(0, index + 1),
        ]);
        if (!checkedScreenNames.has(screenName)) {
          checkedScreenNames.add(screenName);
          await phone.checkScreen(screenName);
        }
      }
      for (let depth = path.length; depth > 0; depth -= 1) {
        await page.getByRole('button', { name: 'Terug', exact: true }).click();
      }
    }
  });
}
