export { expenses } from './expenses';
export { jobSheet, nameSign } from './job-sheet';
export { location, myJobs, navigate } from './my-jobs';
export { closing, starting } from './start-and-close';
export { crossing, unsent } from './unsent';
