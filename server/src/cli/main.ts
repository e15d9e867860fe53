#!/usr/bin/env node
import { setImmediate } from 'node:timers/promises';
import { runCommand } from './program';

// A reader such as `head` may leave early, and a log's disk may fill. Neither must stop a server or
// half an import.
let outputLost = false;
for (const stream of [process.stdout, process.stderr]) {
  stream.on('error', (error: NodeJS.ErrnoException) => (outputLost ||= error.code !== 'EPIPE'));
}

const exitCode = await runCommand(process.argv.slice(2), process);
// A failed write is reported a moment after it is made.
await setImmediate();
process.exitCode = exitCode || Number(outputLost);
