export * from './factories';
export * from './sample-people';
export * from './enrollment-item';
export * from './fake-api';
