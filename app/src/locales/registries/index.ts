export { entry } from './entry';
export { entryChoice, entryField, entryForm } from './entry-form';
export { papers } from './papers';
export { registries } from './registries';
