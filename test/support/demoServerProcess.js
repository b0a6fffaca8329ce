// Forked by Jest, whose module system cannot load the server. Sends the parent
// `{url, sessions}`, with one session per tier, and stops when it disconnects.
import { seedDemoData } from '../../dev/demo/index.js';
import { startTestServer } from './testServer.js';

const server = await startTestServer();
process.once('disconnect', server.stop);

const { accounts } = await seedDemoData(server);
const sessions = Object.fromEntries(
  Object.entries(accounts).map(([tier, { token, user }]) => [
    tier,
    { token, user },
  ]),
);
process.send({ url: server.url, sessions });
