export * from './receiveItems';
