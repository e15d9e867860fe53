export { birthRange, createDuplicateIndex, findDuplicates } from './duplicates';
export type { Duplicate, DuplicateIndex, Person } from './duplicates';
export { searchPrefixes, searchTerms } from './search';
export { nameSimilarity } from './similarity';
export { nameProblem, offeredChildSurname, tidyName } from './typed';
export type { NameProblem } from './typed';
