import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/api-error';
import { buildTask } from '@/test/builders/rows';
import { FAKE_RESET_CODE, type FakeServerAccount } from '@/test/fakes/fake-api-server';
import { createFakeServices } from '@/test/fakes/fake-services';
import { flushUpdates, pressControl, renderApp, type RenderedApp } from '@/test/render-app';
import { CREDENTIALS, listServerDescriptions } from '@/test/sync/account-test-app';

const { email, password } = CREDENTIALS;

type AppWithAccount = RenderedApp & { account: FakeServerAccount };

async function renderWithAccount(
  options: Parameters<typeof renderApp>[0],
): Promise<AppWithAccount> {
  const services = createFakeServices();
  const account = services.apiClient.server.createAccount(email, password);
  account.mergeRows({ tasks: [buildTask({ description: 'On the web' })] });
  return { ...(await renderApp({ services, ...options })), account };
}

function renderSignIn(): Promise<AppWithAccount> {
  return renderWithAccount({ settings: { storageMode: 'web' } });
}

function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function submitSignIn(credentials = CREDENTIALS): Promise<void> {
  fillField('Email', credentials.email);
  fillField('Password', credentials.password);
  await pressControl('Sign in');
}

async function renderSettings(): Promise<AppWithAccount> {
  const app = await renderSignIn();
  await act(() => app.stores.accountStore.getState().signIn(CREDENTIALS));
  await pressControl('Settings', 'tab');
  return app;
}

async function editOffline({ services, stores }: RenderedApp): Promise<void> {
  await act(async () => {
    services.connectivity.setConnected(false);
    await stores.taskActions.addTask({ description: 'Offline', dueDate: '2027-01-12' });
  });
}

describe('Sign-in', () => {
  test("loads the account's tasks, ignoring capitals and spaces in the email", async () => {
    await renderSignIn();

    await submitSignIn({ email: ` ${email.toUpperCase()} `, password });

    expect(await screen.findByText('On the web')).toBeOnTheScreen();
  });

  test('names the invalid fields and sends nothing', async () => {
    const { services } = await renderSignIn();

    await submitSignIn({ email: 'first@', password: '' });

    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(services.apiClient.calls).toEqual([]);
  });

  test.each([
    ['Wrong email or password.', new ApiError('invalid_credentials')],
    ['No network. Check your connection and try again.', new ApiError('network')],
    [
      'Too many attempts. Try again in 2 minutes.',
      new ApiError('rate_limited', { retryAfterMs: 61_000 }),
    ],
  ])('shows "%s" inline', async (message, error) => {
    (await renderSignIn()).services.apiClient.failRequests('logIn', error);

    await submitSignIn();

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('is busy during its request, and sends it once', async () => {
    const { apiClient } = (await renderSignIn()).services;
    apiClient.interceptRequest = () => new Promise(() => undefined);
    await submitSignIn();
    await screen.findByRole('button', { name: 'Sign in', busy: true });

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await flushUpdates();

    expect(apiClient.calls).toEqual(['logIn']);
  });

  test('returns after a 401 with the email filled in', async () => {
    const { services, stores } = await renderSettings();
    services.apiClient.server.accountsByToken.clear();

    await act(() => stores.accountStore.getState().syncNow());

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });
});

test('Sign-up says when the email already has an account', async () => {
  await renderSignIn();
  fillField('Email', email);
  await pressControl('Create an account');

  fillField('Password', password);
  await pressControl('Create account');

  expect(await screen.findByText(/already an account for this email/)).toBeOnTheScreen();
});

test('a password reset signs in with the emailed code', async () => {
  const { account } = await renderSignIn();
  fillField('Email', email);
  await pressControl('Forgot your password?');
  await pressControl('Send code');

  fillField('Code', FAKE_RESET_CODE);
  fillField('New password', 'a new password');
  await pressControl('Set password and sign in');

  expect(await screen.findByText('On the web')).toBeOnTheScreen();
  expect(account.password).toBe('a new password');
});

describe('Storage', () => {
  async function chooseWebWithCopy(): Promise<AppWithAccount> {
    const app = await renderWithAccount({ tasks: [buildTask({ description: 'On the device' })] });
    await pressControl('Settings', 'tab');
    await pressControl('On the web', 'radio');
    await pressControl(/^Copy 1 task/);
    return app;
  }

  test('goes to Sign-in and back with no request and no change', async () => {
    const { services } = await chooseWebWithCopy();

    await pressControl('Back');

    expect(screen.getByRole('radio', { name: 'On this device' })).toBeChecked();
    expect(services.apiClient.calls).toEqual([]);
  });

  test("copies the device's tasks after the sign-in", async () => {
    const { account } = await chooseWebWithCopy();

    await submitSignIn();

    expect(await screen.findByRole('radio', { name: 'On the web' })).toBeChecked();
    expect(listServerDescriptions(account)).toEqual(['On the device', 'On the web']);
  });

  test("copies the account's tasks to the device", async () => {
    const app = await renderSettings();

    await pressControl('On this device', 'radio');
    await pressControl(/^Copy 1 task/);

    expect(screen.getByRole('radio', { name: 'On this device' })).toBeChecked();
    expect(app.getTasks()).toMatchObject([{ description: 'On the web' }]);
  });

  test("removes the Undo toast of the account's list", async () => {
    await renderSettings();
    await pressControl('List', 'tab');
    await pressControl('Done: On the web', 'checkbox');
    await pressControl('Settings', 'tab');

    await pressControl('On this device', 'radio');
    await pressControl(/^Copy 1 task/);

    expect(screen.queryByText('Undo')).toBeNull();
  });
});

test('the offline bar shows until the connection returns', async () => {
  const app = await renderSettings();
  await editOffline(app);
  expect(screen.getByText('Offline – changes pending')).toBeOnTheScreen();

  act(() => app.services.connectivity.setConnected(true));
  await flushUpdates();

  expect(screen.queryByText('Offline – changes pending')).toBeNull();
});

test('the List does not say "No tasks yet" before the first download', async () => {
  const { services } = await renderSignIn();
  services.apiClient.failRequests('pullChanges', new ApiError('unavailable'));

  await submitSignIn();

  expect(await screen.findByText('Your tasks haven’t arrived yet')).toBeOnTheScreen();
  expect(screen.queryByText('No tasks yet')).toBeNull();
});

test('Sign out warns with the count of pending changes', async () => {
  await editOffline(await renderSettings());

  await pressControl('Sign out');

  expect(await screen.findByText(/^1 change hasn’t been sent yet/)).toBeOnTheScreen();
});

describe('Account', () => {
  test('shows when the list was last synced', async () => {
    await renderSettings();

    await pressControl(/^Account/);

    expect(screen.getByText('Today, 08:00')).toBeOnTheScreen();
  });

  test('lists the rejected rows, and is reached from the bar', async () => {
    const { services, stores } = await renderSettings();
    services.apiClient.failRequests('pushChanges', new ApiError('limit_exceeded'));
    await act(async () => {
      await stores.taskActions.addTask({ description: 'One too many', dueDate: '2027-01-12' });
      await stores.accountStore.getState().syncNow();
    });

    await pressControl('1 change couldn’t be synced');

    expect(screen.getByText('One too many')).toBeOnTheScreen();
    expect(screen.getByText('List is full')).toBeOnTheScreen();
  });

  test('deletes the account after the password and a confirmation', async () => {
    const { services } = await renderSettings();
    await pressControl(/^Account/);
    await pressControl('Delete account');

    fillField('Password', password);
    await pressControl('Delete account');
    await pressControl('Delete');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(services.apiClient.server.accountsByEmail.size).toBe(0);
  });
});

describe('Export', () => {
  test("sends to the account's email by default", async () => {
    const { services } = await renderSettings();
    await pressControl('Export');

    await pressControl(/^CSV/, 'radio');
    await pressControl('Send');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(services.apiClient.exports).toEqual([{ format: 'csv', to: email }]);
  });

  test('is blocked while offline', async () => {
    await editOffline(await renderSettings());

    await pressControl('Export');

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('names the daily limit', async () => {
    const { services } = await renderSettings();
    services.apiClient.failRequests('sendExport', new ApiError('rate_limited'));
    await pressControl('Export');

    await pressControl('Send');

    expect(await screen.findByText(/10 exports a day/)).toBeOnTheScreen();
  });
});
