import { act, render, screen } from '@testing-library/react-native';
import { useSessionStore } from '../../state/session';
import { LineLookup } from './LineLookup';

it("hides a line's warranty serial while the session is expired", async () => {
  render(<LineLookup line={{ warrantySerial: 'AB1234CD' }} />);
  expect(screen.getByText(/AB1234CD/)).toBeOnTheScreen();
  await act(async () => useSessionStore.setState({ owner: { id: '1', email: 'marcus@example.com' } }));
  expect(screen.queryByText(/AB1234CD/)).toBeNull();
});
