const PLAIN_ASCII = /^[ -~]*$/;
const DECIMAL_DIGIT = /\p{Nd}/u;
const GEEZ_ONE = 0x1369;
const GEEZ_HUNDRED = '፻';
const GEEZ_TEN_THOUSAND = '፼';

/** Unicode keeps each script's digits in unbroken runs of ten that start at zero. */
function decimalValue(digit: string): string {
  let before = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(digit.codePointAt(0)! - before - 1))) before++;
  return String(before % 10);
}

/** Of ፩ to ፱, and of ፲ to ፺. */
function signValue(sign: string): number {
  const place = sign.charCodeAt(0) - GEEZ_ONE;
  return place < 9 ? place + 1 : (place - 8) * 10;
}

/** Ge'ez adds its signs and multiplies by ፻ and ፼, so ፻፳፫ is 123. It has no zero. */
function geezValue(numeral: string): string {
  // Units in a row make no numeral. They come from a keyboard that swaps digit for digit.
  if (/^[፩-፱]+$/.test(numeral)) return [...numeral].map(signValue).join('');
  let [total, hundreds, rest] = [0, 0, 0];
  for (const sign of numeral) {
    if (sign === GEEZ_TEN_THOUSAND)
      [total, hundreds, rest] = [(total + hundreds + rest || 1) * 10_000, 0, 0];
    else if (sign === GEEZ_HUNDRED) [hundreds, rest] = [hundreds + (rest || 1) * 100, 0];
    else rest += signValue(sign);
  }
  return String(total + hundreds + rest);
}

/** Writes the digits of any script, and Ge'ez numerals, as 0 to 9. All else stays as it is. */
export function asciiDigits(text: string): string {
  // Nearly every text is, and the search for other digits is slow.
  if (PLAIN_ASCII.test(text)) return text;
  return text.replace(/(?![0-9])\p{Nd}/gu, decimalValue).replace(/[፩-፼]+/g, geezValue);
}
