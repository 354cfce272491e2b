export { requests } from './requests';
export { requestSources } from './sources';
