#!/usr/bin/env node
import { runCommand } from './program';

// A reader such as `head` may leave early. That must not stop a server or half an import.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

process.exitCode = await runCommand(process.argv.slice(2), process);
