export { editor } from './editor';
export { jobActions } from './job-actions';
export { jobHistory } from './job-history';
export { jobWarnings } from './job-warnings';
