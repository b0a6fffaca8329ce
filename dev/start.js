import path from 'node:path';
import { DEMO_LOGINS } from './demo/accounts.js';
import { seedDemoData } from './demo/index.js';
import { DEV_DATA_DIRECTORY } from './paths.js';
import { servePreview } from './preview/vite/servePreview.js';
import { watchPreview } from './preview/vite/watchPreview.js';
import { startDevServer } from './server/startDevServer.js';
import { describeStartupError } from './server/startupErrors.js';

const API_PORT = Number(process.env.API_PORT ?? 3000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);

const printSummary = ({ previewUrl, apiUrl }) => {
  console.log(`\nHoofspoor preview  ${previewUrl}`);
  console.log(`API                ${apiUrl}\n\nDemo logins`);
  for (const { tier, email, password } of DEMO_LOGINS) {
    console.log(`  ${tier.padEnd(14)}${email.padEnd(24)}${password}`);
  }
};

const startDevelopment = async () => {
  const server = await startDevServer({
    port: API_PORT,
    publicUrl: `http://127.0.0.1:${PREVIEW_PORT}`,
  });
  console.log('Preparing the preview and the demo data…');
  await seedDemoData(server);
  const outputDirectory = path.join(DEV_DATA_DIRECTORY, 'preview');
  const preview = await servePreview({
    outputDirectory,
    buildEvents: await watchPreview(outputDirectory),
    apiUrl: server.url,
    mailbox: server.mailbox,
    logins: DEMO_LOGINS,
    port: PREVIEW_PORT,
  });
  printSummary({ previewUrl: preview.url, apiUrl: server.url });

  process.once('SIGINT', async () => {
    await preview.stop();
    await server.stop();
    process.exit(0);
  });
};

try {
  await startDevelopment();
} catch (error) {
  console.error(describeStartupError(error) ?? error);
  process.exit(1);
}
