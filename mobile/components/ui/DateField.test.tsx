import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useSettings } from '@/stores/settings';
import { DateField } from './DateField';

function showField(calendar) {
  useSettings.setState({ calendar });
  const onChange = jest.fn();
  const onDone = jest.fn();
  function Form() {
    const [date, setDate] = useState(null);
    onChange.mockImplementation(setDate);
    return <DateField label="Date of birth" value={date} onChange={onChange} onDone={onDone} />;
  }
  render(<Form />);
  return { onChange, onDone };
}

function typeDate(day, month, year) {
  fireEvent.changeText(screen.getByLabelText('Day'), day);
  fireEvent.changeText(screen.getByLabelText('Month'), month);
  fireEvent.changeText(screen.getByLabelText('Year'), year);
}

test('a date typed in the Ethiopian calendar reaches the form as Gregorian', () => {
  const { onChange, onDone } = showField('ethiopian');
  typeDate('6', '13', '2015');
  expect(onChange).toHaveBeenLastCalledWith('2023-09-11', null);
  expect(screen.getByText('6 Pagume 2015 E.C.')).toBeOnTheScreen();
  expect(onDone).toHaveBeenCalledTimes(1);
});

test('Pagume 6 of a common year is refused, and the focus stays', () => {
  const { onChange, onDone } = showField('ethiopian');
  typeDate('6', '13', '2016');
  expect(onChange).toHaveBeenLastCalledWith(null, 'impossible');
  expect(screen.getByText('The Ethiopian calendar has no such day')).toBeOnTheScreen();
  expect(onDone).not.toHaveBeenCalled();
});

test('switching calendar keeps the same day', () => {
  const { onChange } = showField('gregorian');
  typeDate('11', '09', '2022');
  fireEvent.press(screen.getByRole('button', { name: /Switch calendar/ }));
  expect(screen.getByText('1 Meskerem 2015 E.C.')).toBeOnTheScreen();
  expect(onChange).toHaveBeenLastCalledWith('2022-09-11', null);
});

test('correcting one box keeps the others, and emptying all is no problem', () => {
  const { onChange } = showField('gregorian');
  typeDate('1', '3', '1990');
  fireEvent.changeText(screen.getByLabelText('Year'), '199');
  expect(screen.getByLabelText('Month')).toHaveDisplayValue('3');
  expect(onChange).toHaveBeenLastCalledWith(null, 'unfinished');
  typeDate('', '', '');
  expect(onChange).toHaveBeenLastCalledWith(null, null);
});
