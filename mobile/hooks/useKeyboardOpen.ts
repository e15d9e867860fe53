import { Keyboard, type KeyboardEvent } from 'react-native';
import { create } from 'zustand';

// Kept outside any screen: a page that opens under a keyboard already up is sent no event.
const useKeyboard = create<{ top: number | null }>(() => ({ top: null }));

function follow(event: KeyboardEvent, top: number | null): void {
  if (top === useKeyboard.getState().top) return;
  Keyboard.scheduleLayoutAnimation(event);
  useKeyboard.setState({ top });
}

// Only iOS announces it beforehand. With cross-fades on, it gives 0 for a keyboard that is leaving.
for (const name of ['keyboardWillShow', 'keyboardDidShow'] as const)
  Keyboard.addListener(name, (event) => follow(event, event.endCoordinates.screenY || null));
for (const name of ['keyboardWillHide', 'keyboardDidHide'] as const)
  Keyboard.addListener(name, (event) => follow(event, null));

/** The keyboard's distance from the top of the screen, or null while it is closed. */
export function useKeyboardTop(): number | null {
  return useKeyboard(({ top }) => top);
}

export function useKeyboardOpen(): boolean {
  return useKeyboard(({ top }) => top !== null);
}
