export * from './records';
export * from './watch';
