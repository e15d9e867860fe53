export { Balance } from './Balance';
export { CashFields } from './CashFields';
export * from './membershipForm';
export { PremiumCard } from './PremiumCard';
export { TypeFields } from './TypeFields';
export { useCashCheck, type CashCheck } from './useCashCheck';
export { useCashWording } from './useCashWording';
