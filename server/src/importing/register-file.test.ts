import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { scratchFolder } from '../testing/folders';
import { readRegisterFile } from './register-file';
import { writeTemplate } from './templates';

const TODAY = '2027-01-10';
const HEADER = 'Household ID,Full Name,Sex,Date of Birth,Relationship,Kebele';
const HEAD = 'A1,Abebe Kebede,M,1970-1-1,head,Bachima';

function read(lines, style = {}) {
  const file = join(scratchFolder(), 'register.csv');
  writeFileSync(file, lines.join('\n'));
  return readRegisterFile(file, { calendar: 'ethiopian', ...style }, TODAY);
}

const faultsOf = (households) =>
  households.flatMap(({ faults }) => faults.map(({ line, reason }) => `${line}: ${reason}`));

test("a desktop program's export is read, with its lapsed households and its disabled members", async () => {
  const [member, lapsed] = await read([
    'Full Name,Date Of Birth(YYYY-MM-DD),Gender(Male/Female),Household CBHI Id,Kebele/Gote,Relationship,Profession,is Household Head (1/0),Membership Type',
    'ታመነ ዘነበ,1995-13-6,Male,03/I-2/,Wenz Dar,Son,Disabled,0,',
    'Hana Girma,1980-3-12,Female,03/P-3,Bachima,Household Head,Farmer,1,',
    'ዘነበ  ታሪኩ,1962-8-30,Male,03/I-2/,Wenz Dar,Household Head,Farmer,1,Indigent',
  ]);
  expect(member).toMatchObject({
    cardNumber: '03/I-2/',
    place: 'Wenz Dar',
    type: 'indigent',
    faults: [],
    people: [
      { fullName: 'ዘነበ ታሪኩ', relationship: 'head', dateOfBirth: '1970-05-08', disabled: false },
      { relationship: 'child', sex: 'M', dateOfBirth: '2003-09-11', disabled: true },
    ],
  });
  expect(lapsed).toMatchObject({ type: null, faults: [] });
});

test('with no column for it, every household was a paying member', async () => {
  expect(await read([HEADER, HEAD])).toMatchObject([{ type: 'paying' }]);
});

test.each([
  ['1980-3-12', {}, '1987-11-22', false],
  ['1980-3-12', { calendar: 'gregorian' }, '1980-03-12', false],
  ['1980/03/12 00:00', { calendar: 'gregorian' }, '1980-03-12', false],
  ['12.3.1980', { dateOrder: 'dmy' }, '1987-11-22', false],
  ['3/12/1980', { dateOrder: 'mdy' }, '1987-11-22', false],
  ['1980', {}, '1988-03-10', true],
  ['2019', {}, TODAY, true],
])('the birth %s with %j is %s', async (written, style, dateOfBirth, dobEstimated) => {
  const [{ people }] = await read([HEADER, `A1,Abebe Kebede,M,${written},head,B`], style);
  expect(people).toMatchObject([{ dateOfBirth, dobEstimated }]);
});

test.each([
  ['A1,Almaz Bekele,F,1975-1-1,head,Bachima', /^3: a second head.*row 2/],
  ['A1,Almaz Bekele,F,,wife,Bachima', /^3: no date of birth/],
  ['A1,Almaz Bekele,F,1976-13-6,wife,Bachima', /^3: .*no day of the ethiopian calendar/],
  ['A1,Almaz Bekele,F,1/2/1976,wife,Bachima', /^3: .*--date-order/],
  ['A1,Almaz Bekele,F,76-1-2,wife,Bachima', /^3: .*four digits/],
  ['A1,Almaz Bekele,F,2020,child,Bachima', /^3: .*in the future/],
  ['A1,Almaz Bekele,F,2010-1-1,wife,Bachima', /^3: a spouse must be 15/],
  ['A1,Almaz G/Mariam,F,1976-1-1,wife,Bachima', /^3: the name is abbreviated/],
  ['A1,Almaz Bekele,X,1976-1-1,wife,Bachima', /^3: the sex "X" is not/],
  ['A1,Almaz Bekele,F,1976-1-1,,Bachima', /^3: no relationship/],
  ['A1,Almaz Bekele,F,1976-1-1,wife,Kudemi', /^3: the kebele "Kudemi" differs/],
  [',Almaz Bekele,F,1976-1-1,wife,Bachima', /^3: no household id/],
  ['A1,Abebe Kebede,M,1970-1-1,other,Bachima', /^3: the same person as on row 2/],
])('the row %s is a fault of its whole household', async (row, fault) => {
  const households = await read([HEADER, HEAD, row]);
  expect(households).toHaveLength(1);
  expect(faultsOf(households)).toEqual([expect.stringMatching(fault)]);
});

test('a row of totals is listed, and costs no household its place', async () => {
  const households = await read([HEADER, HEAD, ',Total: 1,,,,']);
  expect(households[0].faults).toEqual([]);
  expect(faultsOf(households)).toEqual([expect.stringMatching(/^3: it describes no person/)]);
});

test('a file that is plainly in the other calendar is refused whole', async () => {
  const rows = [1, 2, 3].map((n) => `A${n},Abebe Kebede,M,1970-13-${n},head,B`);
  await expect(read([HEADER, ...rows], { calendar: 'gregorian' })).rejects.toThrow(
    /3 dates of birth, such as 1970-13-1 on row 2, exist only in the ethiopian calendar/,
  );
});

test('cells that a spreadsheet turned into a date and numbers keep what was typed', async () => {
  const file = join(scratchFolder(), 'register.xlsx');
  const birth = { value: new Date('1980-03-12'), format: 'mm/dd/yyyy' };
  const row = [12, 'አበበች ከበደ', 'ሴት', birth, 'እማወራ', 'Bachima', 911234567];
  await writeXlsxFile([[...HEADER.split(','), 'Phone'], row]).toFile(file);
  expect(await readRegisterFile(file, { calendar: 'ethiopian' }, TODAY)).toMatchObject([
    { cardNumber: '12', people: [{ sex: 'F', dateOfBirth: '1987-11-22', phone: '0911234567' }] },
  ]);
});

test.each(['t.xlsx', 't.csv'])(
  'the template %s reads as empty, and is never overwritten',
  async (name) => {
    const file = join(scratchFolder(), name);
    await writeTemplate('households', file);
    expect(await readRegisterFile(file, { calendar: 'ethiopian' }, TODAY)).toEqual([]);
    await expect(writeTemplate('households', file)).rejects.toThrow('already exists');
  },
);
