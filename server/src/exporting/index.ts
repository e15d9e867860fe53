export { exportPeriod } from './export-period';
