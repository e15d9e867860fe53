export * from './assignments';
export * from './deliveries';
export * from './kebeles';
export * from './periods';
