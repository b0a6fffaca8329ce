import { after, before, beforeEach } from 'node:test';
import { toSastInstant } from '@hoofspoor/shared/dates.js';
import { startTestServer } from './testServer.js';
import { createYard } from './yard.js';

export const TODAY = '2030-03-10';

/** One server for a test file, and a new `yard` for each test, which starts at noon on TODAY. */
export const setUpYardSuite = () => {
  let currentDate = TODAY;
  const suite = {
    setDate(date) {
      currentDate = date;
    },
  };
  before(async () => {
    suite.server = await startTestServer({
      now: () => new Date(toSastInstant(currentDate, '12:00')),
    });
  });
  beforeEach(async () => {
    currentDate = TODAY;
    suite.yard = await createYard(suite.server);
  });
  after(() => suite.server.stop());
  return suite;
};
