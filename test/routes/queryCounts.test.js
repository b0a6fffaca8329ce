import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  EXPORT_PATH,
  listRequests,
  requestRoute,
} from '../../dev/bench/everything/requests.js';
import { createSizedAccount } from '../../dev/bench/history/account.js';
import { createLocalPurchaseVerifier } from '../../dev/server/localPurchaseVerifier.js';
import { recordQueries } from '../support/queryCount.js';
import { startTestServer } from '../support/testServer.js';

// Both fit in one page of the export, which runs one query for each page.
const ACCOUNT_SIZES = [1, 3];

const servers = await Promise.all(
  ACCOUNT_SIZES.map(() =>
    startTestServer({ purchaseVerifier: createLocalPurchaseVerifier() }),
  ),
);
let smallAccount;
let largeAccount;

before(async () => {
  [smallAccount, largeAccount] = await Promise.all(
    ACCOUNT_SIZES.map((size, index) =>
      createSizedAccount(servers[index], size),
    ),
  );
});
after(() => Promise.all(servers.map(server => server.stop())));

/** The lower count of two runs, because a background job can add queries to one. */
const countQueries = async (account, sendRequest) => {
  const queryCounts = [];
  for (const runIndex of [0, 1]) {
    const statements = await recordQueries(account.server.database, () =>
      sendRequest(account, runIndex),
    );
    queryCounts.push(statements.length);
  }
  return Math.min(...queryCounts);
};

for (const [name, sendRequest] of [
  [`GET ${EXPORT_PATH}`, account => requestRoute(account, EXPORT_PATH)],
  ...listRequests(servers[0]),
]) {
  test(`${name} runs no more queries on three times the rows`, async () => {
    const smallCount = await countQueries(smallAccount, sendRequest);
    const largeCount = await countQueries(largeAccount, sendRequest);

    assert.ok(smallCount > 0);
    assert.ok(largeCount <= smallCount, `${largeCount} > ${smallCount}`);
  });
}
