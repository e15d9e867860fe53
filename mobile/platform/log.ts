import { isProblem } from '@cbhi/domain';
import { isStorageFailure } from './storageErrors';

/** Where the log outlives the app. Both calls are synchronous, so a crash's last line is kept. */
export interface LogFile {
  read(): string;
  write(text: string): void;
}

/** Accepts text written in the source and rejects `string`, which could hold somebody's name. */
type Fixed<Text> = string extends Text ? never : Text;
type Details<Given> = { [Key in keyof Given]: Fixed<Given[Key]> };

export const MOST_LOG_LINES = 200;
const MOST_LINE_LENGTH = 500;
const MOST_FRAMES = 6;
const MOST_CAUSES = 3;

let lines: string[] = [];
let file: LogFile | undefined;

/** The log reports a full disk, and so must not fail on one. */
function ignoringFailure(work: () => void): void {
  try {
    work();
  } catch {
    // The lines stay in memory, and can still be shared.
  }
}

export function keepLogIn(logFile: LogFile): void {
  file = logFile;
  ignoringFailure(() => {
    lines = logFile.read().split('\n').filter(Boolean);
  });
}

const withoutTime = (line = ''): string => line.slice(line.indexOf(' ') + 1);

function add(text: string): void {
  const line = `${new Date().toISOString()} ${text}`.slice(0, MOST_LINE_LENGTH);
  // A fault that repeats every minute keeps its first and latest line, and pushes out no others.
  const repeats = [-1, -2].every((back) => withoutTime(lines.at(back)) === withoutTime(line));
  lines = [...(repeats ? lines.slice(0, -1) : lines), line].slice(-MOST_LOG_LINES);
  ignoringFailure(() => file?.write(readLog()));
}

/** For example `logEvent('sync.stopped', { problem, waiting: 3 })`: codes, counts and flags only. */
export function logEvent<
  Event extends string,
  const Given extends Record<string, string | number | boolean | null | undefined>,
>(event: Fixed<Event>, details?: Given & Details<Given>): void {
  const pairs = Object.entries(details ?? {}).map(([key, value]) => `${key}=${value}`);
  add([event, ...pairs].join(' '));
}

/** Each frame as `function@file:line:column`, without the address that the file came from. */
function framesOf({ stack = '', message }: Error): string[] {
  return stack
    .replace(`: ${message}`, '')
    .split('\n')
    .flatMap((frame) => {
      const place = /([\w.-]+)(?:\?[^\s:]*)?(:\d+:\d+)\)?$/.exec(frame);
      const caller = /^\s*(?:at (?:async )?)?([\w$.]+)(?: \(|@)/.exec(frame)?.[1] ?? '';
      return place ? [`${caller}@${place[1]}${place[2]}`] : [];
    })
    .slice(0, MOST_FRAMES);
}

/** Never the message: a parser or SQLite may quote a name, a phone number or a token in it. */
function describe(error: unknown, causes = MOST_CAUSES): string {
  if (!(error instanceof Error)) return typeof error;
  const { code, problem } = error as { code?: unknown; problem?: unknown };
  return [
    error.name,
    typeof code === 'string' && /^[A-Z][A-Z_]+$/.test(code) && code,
    isProblem(problem) && problem,
    causes > 0 && error.cause !== undefined && `from ${describe(error.cause, causes - 1)}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Records what kind of error it was and where in the code it was thrown. */
export function logError<Event extends string>(event: Fixed<Event>, error: unknown): void {
  const storage = isStorageFailure(error) ? ['(storage)'] : [];
  const frames = error instanceof Error ? framesOf(error) : [];
  add([event, describe(error), ...storage, ...frames].join(' '));
}

export function readLog(): string {
  return lines.join('\n');
}
