export { jobWarnings } from './job-warnings';
