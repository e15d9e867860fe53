import { join } from 'node:path';
import { act, cleanupAsync, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { closeSession } from '@/session';
import { useSession } from '@/stores/session';

// The whole app, from its real routes, used as an officer would. Timers are Jest's.

const SETTLING_ROUNDS = 5;
const backListeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
  backListeners.add(listener);
  return { remove: () => void backListeners.delete(listener) };
});

/** Lets the database, the sync and the screens finish what they have begun. */
export async function settle(): Promise<void> {
  // React draws as each act ends, and what it draws may start more work.
  for (let round = 0; round < SETTLING_ROUNDS; round++)
    await act(() => jest.advanceTimersByTimeAsync(50));
}

export async function launchApp(): Promise<void> {
  // Rendering installs new timers, which would put the clock back to the real time.
  const now = Date.now();
  renderRouter(join(__dirname, '../../app'));
  jest.setSystemTime(now);
  await settle();
}

/** Only the database, the files and the keychain are left. */
export async function killApp(): Promise<void> {
  await cleanupAsync();
  await closeSession(null);
  useSession.setState(useSession.getInitialState());
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function pressSystemBack(): Promise<void> {
  act(() => void [...backListeners].reverse().some((listener) => listener()));
  await settle();
}
