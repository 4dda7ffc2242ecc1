import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../../test/fixtures';
import { renderRoute, renderWithProviders } from '../../../test/renderWithProviders';
import { createTestDevice } from '../../../test/testDevice';
import { Button } from '../../components';
import { useAuth } from '../../context/useAuth';
import { useSessionStore } from '../../state/session';

const TARGET = { kind: 'order', id: '7' } as const;

it('stores the token of a device that has the permission, and leaves the banner to the system', async () => {
  const device = createTestDevice({ user: createUser() });
  const { pushChannel } = device.services;
  pushChannel.permission = 'granted';
  await renderWithProviders(<></>, { device });
  await waitFor(() => expect(useSessionStore.getState().user?.pushToken).toBe('fake-device-token'));

  await act(async () => pushChannel.send('1', 'Order 1042 is ready', 'Pick it up.', TARGET));
  expect(screen.queryByText('Order 1042 is ready')).toBeNull();
  await act(async () => pushChannel.simulateTap(TARGET));
  expect(await screen.findByText('OrderStatus {"id":"7"}')).toBeTruthy();
});

it('connects without a permission prompt, and disconnects at sign-out', async () => {
  const SignOutButton = () => <Button label="Sign out" onPress={useAuth().signOut} />;
  const { pushChannel } = (await renderWithProviders(<SignOutButton />, { user: createUser() })).services;
  expect(pushChannel).toMatchObject({ connectedUserId: '1', permission: 'undetermined' });
  await act(async () => fireEvent.press(screen.getByText('Sign out')));
  expect(pushChannel.connectedUserId).toBeNull();
});

it('opens the target of the notification that launched the app', async () => {
  const device = createTestDevice({ user: createUser() });
  jest.spyOn(device.services.pushChannel, 'onOpen').mockImplementationOnce((handler) => {
    handler(TARGET);
    return () => {};
  });
  await renderRoute('Home', { device });
  expect(await screen.findByText('OrderStatus {"id":"7"}')).toBeTruthy();
});
