export { DuplicateNotices, DuplicateWarning } from './DuplicateWarning';
export { MemberFields, type MemberFieldsHandle } from './MemberFields';
export * from './memberForm';
export { MemberPhoto } from './MemberPhoto';
export { comparablePeople, useFamilyDuplicates } from './useDuplicates';
