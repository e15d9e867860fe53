export { Hero } from './Hero';
export { Page } from './Page';
export { Column, Row } from './Stacks';
export { TopRow } from './TopRow';
