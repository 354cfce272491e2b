import { clients, passengers, suppliers, vehicles } from '@berlina/domain/registries/endpoints';

import { type Area, PRIVATE, sample } from '../sample';

export const area: Area = {
  samples: async ({ owner }) => {
    const samples = [clients, passengers, suppliers, vehicles].map(async ({ list, get, create }) => {
      const { id } = await owner.call(create, { body: { name: PRIVATE, plate: PRIVATE, seats: 4 } });
      const body = { name: 'Someone else', plate: 'ZZ999ZZ', seats: 4 };
      return [sample(list), sample(get, { params: { id } }), sample(create, { body })];
    });
    return (await Promise.all(samples)).flat();
  },
};
