import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { scratchFolder } from '../testing/folders';
import { readKebeleFile } from '.';

const HEADER = 'code,name,woreda,zone,region';
const PLAIN = `${HEADER}\nK1,ባቺማ,Mecha,West Gojjam,Amhara\n`;
const BACHIMA = { code: 'K1', name: 'ባቺማ', woreda: 'Mecha', zone: 'West Gojjam', region: 'Amhara' };

function read(content, name = 'kebeles.csv') {
  const file = join(scratchFolder(), name);
  writeFileSync(file, content);
  return readKebeleFile(file);
}

test.each([
  ['a byte order mark and CRLF', `\uFEFF${PLAIN.replaceAll('\n', '\r\n')}`],
  ['semicolons and a sep line', `sep=;\n${PLAIN.replaceAll(',', ';')}`],
  ['Unicode text', Buffer.from(`\uFEFF${PLAIN.replaceAll(',', '\t')}`, 'utf16le')],
  ['a title that names two of the columns', `Region,Amhara,Zone,West Gojjam\n${PLAIN}`],
  ['a title, blank rows and a repeated header', `Kebeles\n\n${PLAIN},,,,\n${HEADER}\n`],
  [
    'other headings in another order',
    'No,Region,Zone,Woreda,Kebele Name,KEBELE_CODE\n1,Amhara, West  Gojjam,Mecha,ባቺማ,K1\u200B',
  ],
])('a list saved with %s reads the same', async (_, content) => {
  expect(await read(content)).toMatchObject({ rows: [BACHIMA], skipped: [] });
});

test('a workbook is read from the sheet that holds the list, with its own row numbers', async () => {
  expect(await readKebeleFile(join(import.meta.dirname, 'kebeles.fixture.xlsx'))).toEqual({
    rows: [{ ...BACHIMA, code: '140101101001', line: 5 }],
    skipped: [{ line: 7, reason: 'no zone' }],
  });
});

test('rows that cannot be trusted are skipped by line, with the reason', async () => {
  const rows = [
    'K2,A,Mecha,,',
    '',
    'K3,A,B,Mecha,Z,R',
    '1.4E+11,A,W,Z,R',
    'K1,Other,W,Z,R',
    'K4,A,#N/A,Z,R',
    'K5,A\0,W,Z,R',
  ];
  const file = await read(PLAIN + rows.join('\n'));
  expect(file.rows).toMatchObject([BACHIMA]);
  expect(file.skipped.map(({ line, reason }) => `${line}: ${reason}`)).toEqual([
    '3: no zone, region',
    expect.stringMatching(/^5: it has more cells/),
    expect.stringMatching(/^6: the code was rounded/),
    '7: line 2 has the same code',
    '8: no woreda',
    '9: the name has a control character',
  ]);
});

test.each([
  ['lacks a column', 'code,name,woreda\nK1,A,W', /no column headed "zone" or "region"/],
  [
    'misspells a heading below a title',
    'Region:;Amhara\ncode;name;wareda;zone;region',
    /line 2 has no column headed "woreda"\./,
  ],
  ['is empty', '', /headings code, name, woreda, zone, region/],
  ['has a column twice', `${HEADER},name\n`, /two columns are headed "name"/],
  [
    'is in a legacy encoding',
    Buffer.from(`${HEADER}\nK1,Bé,W,Z,R`, 'latin1'),
    /line 2 is not UTF-8/,
  ],
  ['has an open quote', `${PLAIN}K2,"A,W,Z,R\n`, /Quote Not Closed/],
])('a file that %s is refused whole', async (_, content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

test('a file that only claims to be a workbook is refused', async () => {
  await expect(read(PLAIN, 'kebeles.xlsx')).rejects.toThrow(/Cannot read.*Save it again/);
});

test('an unclosed quote that takes in other rows is refused, but a name may span lines', async () => {
  const swallowing = `${HEADER}\nA1,"Ambo,M,Z,R\nA2,Two,M,Z,R\nA3,"Three",M,Z,R\n`;
  await expect(read(swallowing)).rejects.toThrow('a quote on line 2 is not closed');
  const { rows } = await read(`${HEADER}\nA1,"Ambo,\nMesk",M,Z,R\n`);
  expect(rows).toMatchObject([{ name: 'Ambo, Mesk' }]);
});

test('rows past the size that a sheet claims for itself are read', async () => {
  const rows = Array.from({ length: 10 }, (_, n) => [`K${n}`, 'A', 'W', 'Z', 'R']);
  const parts = unzipSync(await writeXlsxFile([HEADER.split(','), ...rows]).toBuffer());
  const sheet = 'xl/worksheets/sheet1.xml';
  const claiming = strFromU8(parts[sheet]).replace('ref="A1:E11"', 'ref="A1:E4"');
  const file = await read(zipSync({ ...parts, [sheet]: strToU8(claiming) }), 'kebeles.xlsx');
  expect(claiming).toContain('A1:E4');
  expect(file.rows).toHaveLength(10);
});
