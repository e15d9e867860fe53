export * from './assignments';
export * from './deliveries';
export * from './indigent-lists';
export * from './kebeles';
export * from './periods';
