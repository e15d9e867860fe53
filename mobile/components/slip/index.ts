export { PrintSlipButton } from './PrintSlipButton';
