import { expect, test } from 'vitest';
import { asciiDigits } from './digits';
import { parsePhone } from './phone';

test.each([
  ['R-٠١٢٣٤٥٦٧٨٩', 'R-0123456789'],
  ['۰۹ ०९ ０９ 𝟘𝟡', '09 09 09 09'],
  ['፲፪', '12'],
  ['፻፳፫', '123'],
  ['፳፻፲፰', '2018'],
  ['፪፼፫፻፵', '20340'],
  ['፼፼', '100000000'],
  ['0፱፩፩', '0911'],
  ['ደረሰኝ፡ 12-3', 'ደረሰኝ፡ 12-3'],
])('%s is %s', (text, plain) => {
  expect(asciiDigits(text)).toBe(plain);
});

test('a phone number may be typed in any digits', () => {
  expect(parsePhone('٠٩١١ ٢٣ ٤٥ ٦٧')).toBe('0911234567');
});
