export * from './sample-people';
