export { DuplicateNotices, DuplicateWarning } from './DuplicateWarning';
export { MemberFields, type MemberFieldsHandle } from './MemberFields';
export { MemberPhoto } from './MemberPhoto';
