import { expect, test } from 'vitest';
import { parsePhone } from './phone';

test.each([
  '0911234567',
  '091 123 4567',
  '091-123-4567',
  '+251 91 123 4567',
  '00251911234567',
  '251911234567',
  '+251 (0)91 123 4567',
])('"%s" is stored as ten digits', (typed) => {
  expect(parsePhone(typed)).toBe('0911234567');
});

test('a number may start with 07', () => {
  expect(parsePhone('0711234567')).toBe('0711234567');
});

test.each(['', '091123456', '09112345678', '0111234567', '+254711234567', '09112345ab'])(
  '"%s" is no Ethiopian mobile number',
  (typed) => {
    expect(parsePhone(typed)).toBeNull();
  },
);
