import { scene } from '../support/scene';

scene('signing in', null, async ({ shoot }) => {
  await shoot('sign-in');
});
