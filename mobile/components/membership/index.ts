export { Balance } from './Balance';
export { CashFields } from './CashFields';
export { PremiumCard } from './PremiumCard';
export { TypeFields } from './TypeFields';
