import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { SettingsProvider } from '@/components/layout/SettingsProvider';
import { useSettings } from '@/stores/settings';
import { DateField } from './DateField';

function showField(calendar, { saved = null, bornBy } = {}) {
  useSettings.setState({ calendar });
  const onChange = jest.fn();
  const onDone = jest.fn();
  function Form() {
    const [date, setDate] = useState(saved);
    onChange.mockImplementation(setDate);
    return (
      <DateField
        label="Date of birth"
        value={date}
        bornBy={bornBy}
        onChange={onChange}
        onDone={onDone}
      />
    );
  }
  render(<Form />, { wrapper: SettingsProvider });
  return { onChange, onDone };
}

const lastReport = ({ mock }) => [mock.lastCall[0], mock.lastCall[1].fault];
const switchCalendar = () =>
  fireEvent.press(screen.getByRole('button', { name: /Switch calendar/ }));

function typeDate(day, month, year) {
  fireEvent.changeText(screen.getByLabelText('Day'), day);
  fireEvent.changeText(screen.getByLabelText('Month'), month);
  fireEvent.changeText(screen.getByLabelText('Year'), year);
}

test('a date typed in the Ethiopian calendar reaches the form as Gregorian', () => {
  const { onChange, onDone } = showField('ethiopian');
  typeDate('6', '13', '2015');
  expect(lastReport(onChange)).toEqual(['2023-09-11', null]);
  expect(screen.getByText('6 Pagume 2015 E.C.')).toBeOnTheScreen();
  expect(onDone).toHaveBeenCalledTimes(1);
});

test('Pagume 6 of a common year is refused, and the focus stays', () => {
  const { onChange, onDone } = showField('ethiopian');
  typeDate('6', '13', '2016');
  expect(lastReport(onChange)).toEqual([null, 'impossible']);
  expect(screen.getByText('The Ethiopian calendar has no such day')).toBeOnTheScreen();
  expect(onDone).not.toHaveBeenCalled();
});

test('switching calendar converts a saved date, and tells the form nothing', () => {
  const { onChange } = showField('gregorian', { saved: '2022-09-11' });
  switchCalendar();
  expect(screen.getByText('1 Meskerem 2015 E.C.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Year')).toHaveDisplayValue('2015');
  expect(onChange).not.toHaveBeenCalled();
});

test('switching calendar reads typed digits in the other calendar', () => {
  const { onChange } = showField('ethiopian');
  typeDate('11', '9', '2012');
  switchCalendar();
  expect(screen.getByLabelText('Year')).toHaveDisplayValue('2012');
  expect(lastReport(onChange)).toEqual(['2012-09-11', null]);
});

test('a birth year alone is an estimate, in whichever calendar is named', () => {
  const { onChange, onDone } = showField('ethiopian', { bornBy: '2027-01-10' });
  typeDate('', '', '1985');
  expect(onChange.mock.lastCall).toMatchObject(['1993-03-12', { estimated: true }]);
  expect(onDone).toHaveBeenCalledTimes(1);
  switchCalendar();
  expect(onChange.mock.lastCall).toMatchObject(['1985-07-02', { estimated: true }]);
  typeDate('4', '5', '1985');
  expect(onChange.mock.lastCall).toMatchObject(['1985-05-04', { estimated: false }]);
});

test('two digits make a birth year, unless they are left by deleting or begin a whole year', () => {
  showField('gregorian', { bornBy: '2027-01-10' });
  const year = () => screen.getByLabelText('Year');
  for (const [typed, shown] of [
    ['8', '8'],
    ['85', '1985'],
    ['', ''],
    ['20', '20'],
    ['299', '299'],
    ['29', '29'],
  ]) {
    fireEvent.changeText(year(), typed);
    expect(year()).toHaveDisplayValue(shown);
  }
});

test('a date that is no birth needs all its digits', () => {
  const { onChange } = showField('gregorian');
  typeDate('', '', '2027');
  expect(lastReport(onChange)).toEqual([null, 'unfinished']);
  typeDate('', '', '');
  typeDate('1', '2', '27');
  expect(lastReport(onChange)).toEqual([null, 'unfinished']);
});

test('correcting one box keeps the others, and emptying all is no problem', () => {
  const { onChange } = showField('gregorian');
  typeDate('1', '3', '1990');
  fireEvent.changeText(screen.getByLabelText('Year'), '199');
  expect(screen.getByLabelText('Month')).toHaveDisplayValue('3');
  expect(lastReport(onChange)).toEqual([null, 'unfinished']);
  typeDate('', '', '');
  expect(lastReport(onChange)).toEqual([null, null]);
});
