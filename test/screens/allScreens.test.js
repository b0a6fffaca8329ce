import { screen } from '@testing-library/react-native/pure';
import { features } from '../../app/src/navigation/features.js';
import {
  listScreenTabs,
  selectTab,
  showScreen,
  startDemoApp,
  startDemoServer,
} from '../support/screens/demoApp.js';
import { listNativeViolations } from '../support/screens/nativeViolations.js';
import { loadParamsSelector } from '../support/screens/screenParams.js';

// The browser flows run a production build, in which React logs no warnings.

const SEED_TIMEOUT_MS = 300_000;

/** The demo account that has data for each feature. The default is 'basic'. */
const TIER_BY_FEATURE = {
  arenas: 'premium',
  expenses: 'premium',
  feed: 'professional',
  feedStock: 'premium',
  invoices: 'premium',
  lessons: 'professional',
  livery: 'premium',
  shows: 'professional',
  stable: 'premium',
};

const listScreenNames = tier =>
  features
    .filter(({ name }) => (TIER_BY_FEATURE[name] ?? 'basic') === tier)
    .flatMap(({ screens, fullScreens }) =>
      Object.keys({ ...screens, ...fullScreens }),
    );

let server;

beforeAll(async () => {
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  server = await startDemoServer();
}, SEED_TIMEOUT_MS);

afterEach(() => jest.clearAllMocks());

afterAll(() => server.stop());

describe.each(['basic', 'premium', 'professional'])(
  'the %s demo account',
  tier => {
    let app;
    let selectParams;

    beforeAll(async () => {
      app = await startDemoApp(server, tier);
      selectParams = await loadParamsSelector(app.store);
    });

    afterAll(() => app.stop());

    test.each(listScreenNames(tier))(
      '%s renders valid native views without a warning',
      async name => {
        await showScreen(name, selectParams(name));
        const trees = [screen.toJSON()];
        for (let index = 1; index < listScreenTabs().length; index++) {
          await selectTab(listScreenTabs()[index]);
          trees.push(screen.toJSON());
        }

        expect(listNativeViolations(trees.flat())).toEqual([]);
        expect(console.error).not.toHaveBeenCalled();
        expect(console.warn).not.toHaveBeenCalled();
        expect(app.services.crashReports.recordError).not.toHaveBeenCalled();
      },
    );
  },
);
