export { exportPeriod } from './export-period';
export * from './report-workbook';
