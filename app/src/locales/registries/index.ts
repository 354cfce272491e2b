// These head exported files too, so the domain holds them.
export {
  choiceLabels as entryChoice,
  fieldLabels as entryField,
  registryLabels as registryNames,
} from '@berlina/domain/registries/fields';

export { entry } from './entry';
export { entryForm } from './entry-form';
export { importing } from './importing';
export { papers } from './papers';
export { registries } from './registries';
