import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { z } from 'zod';
import { createProblem, FakeResponse } from '../../../test/FakeApi';
import { createUser, NO_ACCOUNT } from '../../../test/fixtures';
import { renderRoute, renderWithProviders } from '../../../test/renderWithProviders';
import { useApiQuery } from '../../api/useApiQuery';
import { TextField } from '../../components';
import { AccessGate } from '../../features/account/AccessGate';
import { addRecentLookup, useRecentLookupsStore } from '../../state/recentLookups';
import { SignInScreen } from './SignInScreen';

const screens = { SignIn: SignInScreen };
const pendingUser = createUser({ ...NO_ACCOUNT, accountStatus: 'pending', customerAccountNo: 'B-200' });

const createSignInResponses = (user) => ({
  'POST /auth/request-code': new FakeResponse(204),
  'POST /auth/verify': ({ body }) =>
    body.code === '482719' ? { token: 'new-token', user } : createProblem(400, 'invalid_code'),
  'GET /me': user,
  'GET /me/accounts': { items: [] },
});
const renderSignIn = (user, responses = {}) =>
  renderRoute('SignIn', { screens, responses: { ...createSignInResponses(user), ...responses } });
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const enterText = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function requestCode() {
  await enterText('Email', ' Marcus@Example.com');
  await pressButton('Send code');
}

it('rejects a malformed email beside the field', async () => {
  const { api } = await renderSignIn(createUser());
  await enterText('Email', 'marcus');
  await pressButton('Send code');
  await screen.findByText('Enter an email like name@company.com');
  expect(api.requests.map(({ route }) => route)).toEqual(['GET /distributor']);
});

it.each([
  ['Try again in 9 minutes.', createProblem(429, 'rate_limited', { retryAfterSeconds: 500 })],
  ["We couldn't send the email", createProblem(502, 'mail_unavailable')],
])('shows "%s" when the code request is refused', async (expectedText, problem) => {
  await renderSignIn(createUser(), { 'POST /auth/request-code': problem });
  await requestCode();
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each(['request', 'guess'])('signs in with a long code once the %s limit is reached', async (limitName) => {
  const refusal = createProblem(429, 'rate_limited', { retryAfterSeconds: 500 });
  const { api } = await renderSignIn(createUser(), {
    'POST /auth/request-code': ({ body }) =>
      limitName === 'request' && !body.isLong ? refusal : new FakeResponse(204),
    'POST /auth/verify': ({ body }) =>
      body.code === '1234567890123456' ? { token: 'new-token', user: createUser() } : refusal,
  });
  await requestCode();
  if (limitName === 'guess') await enterText('Sign-in code', '482719');
  await pressButton('Email me a longer code now');
  await screen.findByText(/Enter the 16-digit code/);
  expect(api.getRequests('POST /auth/request-code')[1].body).toEqual({
    email: 'marcus@example.com',
    isLong: true,
  });
  await enterText('Sign-in code', '1234 5678 9012 3456');
  await pressButton('Sign in');
  await screen.findByText('Home {}');
});

it('clears a wrong code, resends, and lets staff skip the account step', async () => {
  const { api, services } = await renderSignIn(
    createUser({ ...NO_ACCOUNT, role: 'staff', staffStoreId: '1' }),
  );
  await requestCode();
  await enterText('Sign-in code', '000000');
  await screen.findByText(/wrong or has expired/);
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  await pressButton('Send a new code');
  await screen.findByText(/We sent a new code/);
  await enterText('Sign-in code', '482719');
  await screen.findByText('Home {}');
  expect(api.getRequests('POST /auth/verify')[1].body).toEqual({
    email: 'marcus@example.com',
    code: '482719',
  });
  expect(await services.tokenStorage.getToken('coilside.token')).toBe('new-token');
});

it('offers Call store while an account request is pending', async () => {
  const { api, services } = await renderSignIn(createUser(NO_ACCOUNT), { 'PUT /me/account': pendingUser });
  await requestCode();
  await enterText('Sign-in code', '482719');
  await enterText('Account number', 'b-200');
  await pressButton('Continue');
  await screen.findByText('Enter a number that the store can call');
  // After a failed submit, each change is validated asynchronously.
  await act(async () => fireEvent.changeText(screen.getByLabelText('Phone'), '214-555-0199'));
  await pressButton('Continue');
  await screen.findByText('Waiting for Garland');
  expect(api.getRequests('PUT /me/account')).toMatchObject([
    { body: { customerAccountNo: 'B-200', name: 'Marcus Reed', phone: '214-555-0199' } },
  ]);
  await pressButton('Call store');
  expect(services.links.callPhone).toHaveBeenCalledWith('(972) 555-0142');
});

it("offers a guest's lookups without an extra step", async () => {
  await renderWithProviders(<AccessGate purpose="order" />, {
    screens,
    responses: createSignInResponses(createUser()),
  });
  addRecentLookup({ kind: 'crossref', query: 'ZP31K5E' });
  await pressButton('Sign in');
  await requestCode();
  await enterText('Sign-in code', '482719');
  await screen.findByText('Signed in to Reed Air');
  expect(useRecentLookupsStore.getState().lookups).toEqual([]);
  await pressButton('Keep lookups');
  expect(useRecentLookupsStore.getState().lookups).toMatchObject([{ query: 'ZP31K5E' }]);
});

it("offers a guest's lookups to a user who leaves without an account", async () => {
  await renderWithProviders(<AccessGate purpose="order" />, {
    screens,
    responses: createSignInResponses(pendingUser),
  });
  addRecentLookup({ kind: 'crossref', query: 'ZP31K5E' });
  await pressButton('Sign in');
  await requestCode();
  await enterText('Sign-in code', '482719');
  await pressButton('Keep working');
  await pressButton('Keep lookups');
  expect(useRecentLookupsStore.getState().lookups).toMatchObject([{ query: 'ZP31K5E' }]);
});

function SerialLookup() {
  const [serial, setSerial] = useState('');
  const { data } = useApiQuery({
    queryKey: ['warranty', serial],
    path: '/warranty',
    schema: z.object({ model: z.string() }),
    access: 'trade',
    enabled: serial !== '',
  });
  return (
    <>
      <TextField label="Serial" value={serial} onChangeText={setSerial} />
      <AccessGate purpose="check a warranty">
        <Text>{data?.model}</Text>
      </AccessGate>
    </>
  );
}

it('opens after a 401, then returns with the input kept and resumes the lookup', async () => {
  const user = createUser();
  const { services } = await renderWithProviders(<SerialLookup />, {
    user,
    screens,
    responses: {
      ...createSignInResponses(user),
      'GET /warranty': ({ headers }) =>
        headers.Authorization === 'Bearer new-token'
          ? { model: 'XYZ' }
          : createProblem(401, 'unauthenticated'),
    },
  });
  await enterText('Serial', 'AB1234CD');
  await screen.findByText('Sign in again');
  await waitFor(async () => expect(await services.tokenStorage.getToken('coilside.token')).toBeNull());
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
  await pressButton('Send code');
  await enterText('Sign-in code', '482719');
  await screen.findByText('XYZ');
  expect(screen.getByLabelText('Serial')).toHaveDisplayValue('AB1234CD');
});
