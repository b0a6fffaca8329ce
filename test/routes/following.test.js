import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@hoofspoor/shared/dates.js';
import { startTestServer } from '../support/testServer.js';

const POSITION = { lat: -25.95123, lng: 28.05456, ageMs: 0, stationaryMs: 0 };
const PROGRESS = {
  isPaused: false,
  distanceM: 3200,
  route: [],
  position: POSITION,
};

let server;
let nowMs = Date.now();
before(async () => {
  server = await startTestServer({ now: () => new Date(nowMs) });
});
after(() => server.stop());

const createFollowLink = async userOptions => {
  const rider = await server.createUser(userOptions);
  const { link } = (await rider.api.post('/api/follow-links')).body;
  const apiPath = `/api/follow-links/${link.id}`;
  const sendProgress = changes =>
    rider.api.put(apiPath, { ...PROGRESS, ...changes });
  const getPage = headers =>
    server.anonymousApi.get(new URL(link.url).pathname, undefined, { headers });
  await sendProgress();
  return { rider, link, apiPath, sendProgress, getPage };
};

test('a link holds a 128-bit token under the public URL', async () => {
  const { link } = await createFollowLink();
  assert.match(
    link.url,
    /^https:\/\/hoofspoor\.example\.test\/follow\/[0-9a-f]{32}$/,
  );
});

test('the page shows the coordinates without a session', async () => {
  const { getPage } = await createFollowLink();
  assert.match((await getPage()).body, /-25\.95123, 28\.05456/);
});

test('a position’s age includes the time before its upload', async () => {
  const { sendProgress, getPage } = await createFollowLink();
  await sendProgress({ position: { ...POSITION, ageMs: 12_000 } });
  nowMs += 30_000;
  assert.match((await getPage()).body, /42 s ago/);
});

test('the stationary warning starts at five minutes', async () => {
  const { sendProgress, getPage } = await createFollowLink();
  await sendProgress({ position: { ...POSITION, stationaryMs: 299_000 } });
  assert.doesNotMatch((await getPage()).body, /Has not moved/);
  await sendProgress({ position: { ...POSITION, stationaryMs: 300_000 } });
  assert.match((await getPage()).body, /Has not moved for 5 min/);
});

test('lost signal is reported as a stale position, not as a stationary rider', async () => {
  const { getPage } = await createFollowLink();
  nowMs += 8 * MINUTE_MS;
  const { body } = await getPage();
  assert.match(body, /No new position for 8 min/);
  assert.doesNotMatch(body, /Has not moved/);
});

test('an upload without a position keeps the last one', async () => {
  const { sendProgress, getPage } = await createFollowLink();
  await sendProgress({ position: null });
  assert.match((await getPage()).body, /-25\.95123/);
});

test('the rider’s name is HTML-escaped', async () => {
  const { getPage } = await createFollowLink({ displayName: 'Jo <b> & Co' });
  assert.match((await getPage()).body, /Jo &lt;b&gt; &amp; Co/);
});

test('the page follows Accept-Language', async () => {
  const { getPage } = await createFollowLink();
  const { body } = await getPage({ 'Accept-Language': 'af-ZA,af;q=0.9' });
  assert.match(body, /Laaste posisie/);
});

const LINK_TERMINATIONS = {
  'the rider stops it': ({ rider, apiPath }) => rider.api.delete(apiPath),
  'the rider signs out': ({ rider }) =>
    rider.api.delete('/api/sessions/current'),
  'the phone creates another': ({ rider }) =>
    rider.api.post('/api/follow-links'),
  '24 hours pass': () => {
    nowMs += DAY_MS;
  },
};

for (const [cause, endLink] of Object.entries(LINK_TERMINATIONS)) {
  test(`a link ends when ${cause}`, async () => {
    const fixture = await createFollowLink();
    await endLink(fixture);
    const { status, body } = await fixture.getPage();
    assert.equal(status, 404);
    assert.doesNotMatch(body, /25\.95123|Test Rider/);
  });
}

test('a late upload does not reopen an ended link', async () => {
  const { rider, apiPath, sendProgress } = await createFollowLink();
  await rider.api.delete(apiPath);
  assert.equal((await sendProgress()).status, 404);
});

test('another user cannot update a link', async () => {
  const { apiPath } = await createFollowLink();
  const { api } = await server.createUser();
  assert.equal((await api.put(apiPath, PROGRESS)).status, 404);
});

test('another user cannot end a link', async () => {
  const { apiPath, getPage } = await createFollowLink();
  const { api } = await server.createUser();
  await api.delete(apiPath);
  assert.equal((await getPage()).status, 200);
});

test('an oversized route is refused', async () => {
  const { sendProgress } = await createFollowLink();
  assert.equal((await sendProgress({ route: ['?'.repeat(8001)] })).status, 400);
});

test('the only link on the page is a geo: link to the last position', async () => {
  const { getPage } = await createFollowLink();
  assert.deepEqual((await getPage()).body.match(/href="[^"]*"/g), [
    'href="geo:-25.95123,28.05456?q=-25.95123,28.05456"',
  ]);
});
