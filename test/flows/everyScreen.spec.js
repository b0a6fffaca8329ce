import {
  buildParams,
  listScreens,
} from '../../dev/bench/everything/screens.js';
import { createSizedAccount } from '../../dev/bench/history/account.js';
import { updateTier } from '../../server/queries/users.js';
import { expect, test } from '../support/flows.js';

// A placeholder, a missing value, an ISO date, a UUID (unless it is a fixture's
// e-mail address) or a snake_case enum value.
const RAW_VALUE_PATTERN =
  /{{|\b(undefined|null|NaN)\b|\d{4}-\d\d-\d\d|-[0-9a-f]{4}-[0-9a-f]{12}(?!@)|\b[a-z]+_[a-z]+\b/;

const CASES = [
  { locale: 'en-ZA', tier: 'professional', isOffline: false },
  { locale: 'af-ZA', tier: 'free', isOffline: true },
];

const dispatchAction = (page, action) =>
  page.evaluate(
    value => window.appControls.navigationRef.dispatch(value),
    action,
  );

test.describe.configure({ mode: 'parallel', timeout: 900_000 });

for (const { locale, tier, isOffline } of CASES) {
  test(`every screen passes its checks in ${locale} on ${tier}, ${isOffline ? 'offline' : 'online'}`, async ({
    server,
    openPhone,
  }) => {
    const account = await createSizedAccount(server, 1);
    await updateTier(server.database, account.user.id, { tier });
    const phone = await openPhone({ user: account.user, locale });
    const { page } = phone;
    await expect(page.getByTestId('week-totals')).toBeVisible();
    await expect(
      page.getByText(/^(Fetching your|Jou perde en ritte)/),
    ).toBeHidden();
    await phone.setAirplaneMode(isOffline);

    for (const { name, tab } of await page.evaluate(listScreens)) {
      const label = ['every', locale, name, tab].filter(Boolean).join('-');
      await dispatchAction(page, {
        type: 'PUSH',
        payload: { name, params: { ...buildParams(account, name), tab } },
      });
      await phone.checkScreen(label);
      expect
        .soft(await page.locator('body').innerText(), label)
        .not.toMatch(RAW_VALUE_PATTERN);
      await dispatchAction(page, { type: 'POP_TO_TOP' });
    }
  });
}
