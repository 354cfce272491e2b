export { auth } from './auth';
export { company } from './company';
export { settings } from './settings';
export { team } from './team';
