import { scene } from '../support/scene';

scene('day', 'owner', async ({ shoot }) => {
  await shoot('day');
});
