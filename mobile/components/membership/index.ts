export { Balance } from './Balance';
export { CashFields } from './CashFields';
export { LeftOutPeople } from './LeftOutPeople';
export { PremiumCard } from './PremiumCard';
export { PriceLines } from './PriceLines';
export { TypeFields } from './TypeFields';
