export { readKebeleFile } from './kebele-file';
