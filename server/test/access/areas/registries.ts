import { listBusyVehicles, listJobsOf, listMonthsOf } from '@berlina/domain/registries/activity';
import { countEntries, listCategories, mergeInto, registries } from '@berlina/domain/registries/endpoints';
import { transfersOf } from '@berlina/domain/registries/import';
import { registryName } from '@berlina/domain/registries/schemas';

import { type Area, PRICE_CENTS, PRIVATE, sample } from '../sample';

export const area: Area = {
  samples: async ({ owner, addJob, addAssignedJob, today }) => {
    const add = (registry, plate = PRIVATE) =>
      owner.call(registries[registry].create, {
        body: { name: PRIVATE, category: PRIVATE, vatNumber: '04512360159', plate, seats: 4 },
      });
    const ids = {};
    const samples = [sample(countEntries), sample(listCategories), sample(listBusyVehicles)];

    for (const registry of registryName.options) {
      const { list, create, update, lookalikes, ...byId } = registries[registry];
      const params = { id: (ids[registry] = (await add(registry)).id) };
      const body = { name: 'Someone else', plate: 'ZZ999ZZ', seats: 4 };
      const upload = new FormData();
      upload.append('file', 'Name,Plate,Seats,VAT number\nSomeone else,ZZ999ZZ,4,04512360159');
      samples.push(
        ...Object.values(transfersOf(registry)).map((call) =>
          sample(call, call.method === 'POST' ? { raw: upload } : {}),
        ),
        sample(list),
        sample(create, { body }),
        sample(update, { params, body }),
        sample(lookalikes, { query: { name: PRIVATE, plate: PRIVATE.toUpperCase() } }),
        ...[...Object.values(byId), listJobsOf(registry)].map((endpoint) => sample(endpoint, { params })),
        registry === 'clients' || registry === 'passengers'
          ? sample(mergeInto(registry), { params, body: { duplicateId: (await add(registry)).id } })
          : sample(listMonthsOf(registry), { params }),
      );
    }

    const plan = {
      clientId: ids.clients,
      passengerIds: [ids.passengers],
      pickupAt: `${today}T12:00`,
      priceCents: PRICE_CENTS,
    };
    await addAssignedJob({ ...plan, vehicleId: ids.vehicles });
    await addJob({ ...plan, supplierId: ids.suppliers, supplierCostCents: PRICE_CENTS });
    return samples;
  },
};
