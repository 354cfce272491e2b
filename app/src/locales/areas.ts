export { auth } from './auth';
export { common } from './common';
export { day } from './day';
export { job } from './job';
export { tabs } from './tabs';
