export { alerts } from './alerts';
export { camera } from './camera';
