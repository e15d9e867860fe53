import { act, render, renderHook, screen } from '@testing-library/react-native';
import { SettingsProvider } from '@/components/layout/SettingsProvider';
import { useHeldChoice } from '@/hooks/supervise/useHeldChoice';
import { HeldCard } from './HeldCard';
import { HeldDecisions } from './HeldDecisions';

function mockButton({ label }) {
  const { Text } = jest.requireActual('react-native');
  return <Text>{label}</Text>;
}
jest.mock('./ConfirmButton', () => ({ ConfirmButton: mockButton }));
jest.mock('./ReasonButton', () => ({ ReasonButton: mockButton }));
jest.mock('./UnacceptedCard', () => ({ UnacceptedCard: ({ children }) => children }));

const LATE = { officerId: 'officer', id: 'late', error: 'held_clock' };
const DISCARDED = { officerId: 'officer', id: 'discarded', error: 'held_discarded' };
const offered = () => screen.getAllByText(/^(Accept|Reject)/).map(({ props }) => props.children);

test.each([
  [LATE, ['Accept', 'Reject']],
  [DISCARDED, ['Reject']],
])('the card of %o offers %o', (item, labels) => {
  render(<HeldCard item={item} chosen={false} onToggle={jest.fn()} />, {
    wrapper: SettingsProvider,
  });
  expect(offered()).toEqual(labels);
});

test.each([
  [
    [LATE, DISCARDED],
    ['Accept 1', 'Reject 2'],
  ],
  [[DISCARDED], ['Reject 1']],
])('choosing %o offers %o', (chosen, labels) => {
  render(<HeldDecisions state="held" chosen={chosen} decide={jest.fn()} />, {
    wrapper: SettingsProvider,
  });
  expect(offered()).toEqual(labels);
});

test('accepting all leaves out discarded work', async () => {
  const api = { decideHeldItems: jest.fn(async () => [null]) };
  const { result } = renderHook(() => useHeldChoice([DISCARDED, LATE]));
  act(() => result.current.toggleAll());
  await act(() => result.current.decide(api, { action: 'accept' }));
  expect(api.decideHeldItems).toHaveBeenCalledWith([LATE], { action: 'accept' });
});
