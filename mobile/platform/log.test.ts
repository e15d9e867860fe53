import { ApiError } from '@cbhi/domain';
import Database from 'better-sqlite3';
import { beforeEach, expect, test } from 'vitest';
import { keepLogIn, logError, logEvent, MOST_LOG_LINES, readLog } from './log';
import { phoneFaultOf } from './storageErrors';

let stored = '';
const file = { read: () => stored, write: (text: string) => void (stored = text) };
beforeEach(() => {
  stored = '';
  keepLogIn(file);
});

function thrownBy(work: () => unknown): unknown {
  try {
    work();
  } catch (error) {
    return error;
  }
  throw new Error('Nothing was thrown');
}

test('an error is logged by kind and place, and nothing that it quotes is kept', () => {
  const quoting = new TypeError('Almaz Tesfaye\n    at Almaz (0911223344:1:2)\nBearer secret', {
    cause: new ApiError('unauthorized', { serverMessage: 'Almaz' }),
  });
  logError('sync', quoting);
  logError(
    'draft',
    thrownBy(() => JSON.parse('Almaz')),
  );
  logError('odd', 'Almaz');
  logError('odd', { name: 'Almaz' });
  expect(readLog()).toMatch(/sync TypeError from ApiError unauthorized @log\.test\.ts:\d+:\d+/);
  expect(readLog()).toContain('draft SyntaxError');
  expect(readLog()).not.toMatch(/Almaz|0911|secret/);
});

test.each([
  ['    at save (address at index.android.bundle:1:2345)', 'save@index.android.bundle:1:2345'],
  ['    at async save (https://host/app/entry.js?code=secret:7:8)', 'save@entry.js:7:8'],
  ['save@https://host/app/entry.js:7:8', 'save@entry.js:7:8'],
])('the frame %s keeps no address', (frame, kept) => {
  logError('screen', Object.assign(new Error('x'), { stack: `Error: x\n${frame}` }));
  expect(readLog().split(' ').slice(1)).toEqual(['screen', 'Error', kept]);
});

test('the newest lines survive a restart, and a repeating one pushes out no others', () => {
  for (let n = 0; n < 2 * MOST_LOG_LINES; n++) logEvent('step', { n });
  for (let n = 0; n < 2 * MOST_LOG_LINES; n++) logEvent('again');
  keepLogIn(file);
  const lines = readLog().split('\n');
  expect(lines).toHaveLength(MOST_LOG_LINES);
  expect(lines.slice(-3).map((line) => line.split('Z ')[1])).toEqual([
    'step n=399',
    'again',
    'again',
  ]);
});

test('a disk that cannot take the log loses no line while the app runs', () => {
  const fail = () => {
    throw new Error('ENOSPC');
  };
  keepLogIn({ read: fail, write: fail });
  logEvent('kept');
  expect(readLog()).toContain('kept');
});

test('only a full or failing disk is a storage fault', () => {
  const db = new Database(':memory:');
  db.exec('CREATE TABLE t (x UNIQUE); INSERT INTO t VALUES (1); PRAGMA max_page_count = 3');
  const full = thrownBy(() => db.exec('INSERT INTO t VALUES (zeroblob(100000))'));
  expect(phoneFaultOf(full)).toBe('storage');
  expect(phoneFaultOf(new Error('Could not save', { cause: full }))).toBe('storage');
  expect(phoneFaultOf(new DOMException('', 'QuotaExceededError'))).toBe('storage');
  expect(phoneFaultOf(thrownBy(() => db.exec('INSERT INTO t VALUES (1)')))).toBe('app_fault');
  expect(phoneFaultOf(thrownBy(() => db.exec('SELECT y FROM t')))).toBe('app_fault');
  expect(phoneFaultOf(new TypeError('undefined is not a function'))).toBe('app_fault');
});
