export { assign } from './assign';
export { attention } from './attention';
export { away } from './away';
export { calendar } from './calendar';
export { day } from './day';
export { firstSteps } from './first-steps';
export { onTheRoad } from './on-the-road';
