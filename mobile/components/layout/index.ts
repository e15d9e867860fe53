export { FurtherDown } from './FurtherDown';
export { Hero } from './Hero';
export { LoadingPage } from './LoadingPage';
export { Page } from './Page';
export { Column, Row } from './Stacks';
export { TopRow } from './TopRow';
