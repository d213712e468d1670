import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App';
import { signOut, useSession } from '../../hooks/session';
import { button, launch, tap } from './app';

const LINK = 'jobphotoevidence://magic-link?email=pat%2Bvan%40example.com&code=AAAABBBB';

const listeners = new Set();
const openWhileRunning = (url) => act(() => listeners.forEach((listener) => listener({ url })));

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(LINK);
  Linking.addEventListener.mockImplementation((event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test('a link fills the form, at launch and later, over what was typed', async () => {
  render(<App />);
  expect((await screen.findByLabelText('Code')).props.value).toBe('AAAABBBB');
  expect(screen.getByDisplayValue('pat+van@example.com')).toBeTruthy();
  await tap('Back');
  fireEvent.changeText(await screen.findByLabelText('Password'), 'half typed');

  openWhileRunning('jobphotoevidence://JobForm?email=a&code=b');
  openWhileRunning('jobphotoevidence://magic-link?code=b');
  expect(screen.queryByLabelText('Code')).toBeNull();
  openWhileRunning(LINK.replace('BBBB', 'CCCC'));
  await screen.findByDisplayValue('AAAACCCC');
  await tap('Back');
  await screen.findByDisplayValue('half typed');
});

test('a link leaves a signed-in worker alone, and is not used after they sign out', async () => {
  await launch();
  await tap('New job');
  fireEvent.changeText(await screen.findByLabelText('Customer name'), 'Half typed');
  openWhileRunning(LINK);
  expect(screen.queryByLabelText('Code')).toBeNull();
  expect(screen.getByDisplayValue('Half typed')).toBeTruthy();

  await act(signOut);
  await button('Email me a sign-in link');
  expect(screen.queryByLabelText('Code')).toBeNull();
  openWhileRunning(LINK);
  await screen.findByDisplayValue('AAAABBBB');
});

test('a launch link renews a sign-in that has expired', async () => {
  await launch();
  await button('New job');
  const { workspace } = useSession.getState();
  await workspace.server.setTokens(null);
  screen.unmount();
  render(<App />);
  await screen.findByDisplayValue('AAAABBBB');
});
