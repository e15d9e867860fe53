export { saveEligible } from './eligible';
export * from './report';
