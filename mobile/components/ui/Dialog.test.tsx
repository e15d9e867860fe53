import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SettingsProvider } from '@/components/layout/SettingsProvider';
import { confirm } from '@/stores/dialog';
import { DialogHost } from '@/components/ui';

function ask() {
  let answer;
  act(() => {
    answer = confirm({ title: 'Discard draft?', confirmLabel: 'Discard', danger: true });
  });
  return answer;
}

test('cancelling answers false and closes the dialog', async () => {
  render(<DialogHost />, { wrapper: SettingsProvider });
  const answer = ask();
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(await answer).toBe(false);
  expect(screen.queryByText('Discard draft?')).toBeNull();
});

test('a question asked twice by a double tap is confirmed once', async () => {
  render(<DialogHost />, { wrapper: SettingsProvider });
  const answers = [ask(), ask()];
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(await Promise.all(answers)).toEqual([true, false]);
});
