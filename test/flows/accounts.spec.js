import {
  createEmail,
  getDifferentCode,
  waitForCode,
} from '../support/accounts.js';
import { expect, test } from '../support/flows.js';
import { getButton } from '../support/flows/controls.js';

const PASSWORD = 'a long canter home';

const getField = (page, label) => page.getByLabel(label, { exact: true });
const expectSignedIn = page =>
  expect(page.getByRole('tab', { name: 'Week' })).toBeVisible();

const signIn = async (page, { email, password }) => {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
};

const fillSignUpForm = async (page, email) => {
  await getButton(page, 'New here? Create an account').click();
  await getField(page, 'Your name').fill('Thandi Nkosi');
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
};

const signUp = async (page, email) => {
  await fillSignUpForm(page, email);
  await page.getByRole('checkbox', { name: /18 or older/ }).click();
  await getButton(page, 'Create account').click();
};

test('a new rider signs up and verifies their address', async ({
  openPhone,
  server,
}) => {
  const { page, checkScreen, openTab } = await openPhone();
  const email = createEmail();
  await signUp(page, email);
  await expectSignedIn(page);
  const replacedCode = await waitForCode(server.mailbox, email);

  await openTab('You');
  await checkScreen('accounts-verify-prompt');
  await page.getByRole('button', { name: /Verify your e-mail/ }).click();
  await checkScreen('accounts-verify');
  await getButton(page, 'Send a new code').click();
  const code = await waitForCode(server.mailbox, email);
  await getField(page, '6-digit code').fill(replacedCode);
  await getButton(page, 'Verify').click();
  await expect(page.getByText(/wrong or no longer works/)).toBeVisible();
  await getField(page, '6-digit code').fill(code);
  await getButton(page, 'Verify').click();

  await expect(
    page.getByText('Your e-mail address is verified.'),
  ).toBeVisible();
  await expect(page.getByText('Verify your e-mail')).toHaveCount(0);
});

test('sign-up asks for consent', async ({ openPhone }) => {
  const { page, checkScreen } = await openPhone();
  await fillSignUpForm(page, 'thandi@example.test');
  await checkScreen('accounts-sign-up');
  await getButton(page, 'Create account').click();
  await expect(
    page.getByText('Tick this to create your account.'),
  ).toBeVisible();
});

test('sign-up with a taken address keeps what was typed', async ({
  openPhone,
  server,
}) => {
  const { email } = await server.createUser();
  const { page, checkScreen } = await openPhone();
  await signUp(page, email);
  await expect(page.getByText(/already has an account/)).toBeVisible();
  await expect(getField(page, 'Password')).toHaveValue(PASSWORD);
  await checkScreen('accounts-sign-up-error');
});

test('a signed-in rider stays signed in after a restart without signal', async ({
  openPhone,
  server,
}) => {
  const { page, checkScreen, restartApp, setAirplaneMode } = await openPhone();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await checkScreen('accounts-sign-in');
  await signIn(page, await server.createUser());
  await expectSignedIn(page);
  await setAirplaneMode(true);
  await restartApp();
  await expectSignedIn(page);
});

test('the return key moves through the sign-in form and submits it', async ({
  openPhone,
  server,
}) => {
  const { email, password } = await server.createUser();
  const { page } = await openPhone();
  await getField(page, 'E-mail').fill(email);
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Password')).toBeFocused();
  await page.keyboard.insertText(password);
  await page.keyboard.press('Enter');
  await expectSignedIn(page);
});

test('sign-in reports a wrong password', async ({ openPhone, server }) => {
  const { email } = await server.createUser();
  const { page, checkScreen } = await openPhone();
  await signIn(page, { email, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText('do not match');
  await checkScreen('accounts-sign-in-error');
});

test('sign-in says that it needs signal', async ({ openPhone, server }) => {
  const { page } = await openPhone({ isAirplaneMode: true });
  await signIn(page, await server.createUser());
  await expect(page.getByRole('alert')).toContainText('needs signal');
});

test('a rider resets a forgotten password with the mailed code', async ({
  openPhone,
  server,
}) => {
  const { email } = await server.createUser();
  const { page, checkScreen } = await openPhone();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Forgot password?').click();
  await checkScreen('accounts-forgot-password');
  await getButton(page, 'Send code').click();

  const code = await waitForCode(server.mailbox, email);
  await getField(page, '6-digit code').fill(getDifferentCode(code));
  await getField(page, 'New password').fill(PASSWORD);
  await getButton(page, 'Save and sign in').click();
  await expect(page.getByText(/wrong or no longer works/)).toBeVisible();
  await checkScreen('accounts-reset-password');
  await getField(page, '6-digit code').fill(code);
  await getButton(page, 'Save and sign in').click();

  await expectSignedIn(page);
  const { status } = await server.anonymousApi.post('/api/sessions', {
    email,
    password: PASSWORD,
  });
  expect(status).toBe(201);
});

test('an ended session asks only for the password', async ({
  openPhone,
  server,
}) => {
  const user = await server.createUser();
  const { page, checkScreen } = await openPhone({ user });
  await expectSignedIn(page);
  await user.api.delete('/api/sessions/current');

  await expect(getField(page, 'E-mail')).toHaveValue(user.email);
  await checkScreen('accounts-session-expired');
  await getField(page, 'Password').fill(user.password);
  await getButton(page, 'Sign in').click();
  await expectSignedIn(page);
});

test('an Afrikaans phone gets Afrikaans screens and mail', async ({
  openPhone,
  server,
}) => {
  const { email } = await server.createUser();
  const { page, checkScreen } = await openPhone({ locale: 'af-ZA' });
  await getField(page, 'E-pos').fill(email);
  await checkScreen('accounts-sign-in-af');
  await getButton(page, 'Wagwoord vergeet?').click();
  await getButton(page, 'Stuur kode').click();
  const { subject } = await server.mailbox.waitForMessage({ to: email });
  expect(subject).toBe('Stel jou Hoofspoor-wagwoord terug');
});
