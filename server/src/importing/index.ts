export { readIndigentFile } from './indigent-file';
export { readKebeleFile } from './kebele-file';
export { createLocator, placesCsv, type Locate, type UnknownPlace } from './places';
export { readRegisterFile } from './register-file';
export { planRegister, type RegisterPlan } from './register-plan';
export { saveRegister } from './register-save';
export type { Skip } from './table';
export { TEMPLATES, writeTemplate } from './templates';
export { DATE_ORDERS, type DateStyle } from './written-dates';
