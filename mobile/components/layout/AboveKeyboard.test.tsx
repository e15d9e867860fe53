import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { AboveKeyboard } from './AboveKeyboard';

const keyboard = (event, screenY) =>
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));

test('a page that opens under a keyboard already up makes room for it, until it closes', () => {
  render(<AboveKeyboard inset={24} />).unmount();
  keyboard('keyboardDidShow', 400);
  render(<AboveKeyboard inset={24} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 700 } } });
  expect(screen.root).toHaveStyle({ paddingBottom: 276 });

  // Android gives a closed keyboard's place without the status bar.
  keyboard('keyboardDidHide', 650);
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
