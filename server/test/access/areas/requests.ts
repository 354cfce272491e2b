import { emailFile } from '@berlina/dev/seed/raw-email';
import * as requests from '@berlina/domain/requests/endpoints';

import { aBooking, receiveBooking } from '../../requests';
import { type Area, PRICE_CENTS, PRIVATE, sample } from '../sample';

export const area: Area = {
  publicRoutes: [
    'POST /api/forms/:key',
    'OPTIONS /api/forms/:key',
    'GET /book/:slug',
    'POST /book/:slug',
    'GET /book/:slug/sent',
    'GET /book/:slug/logo',
  ],
  samples: async (company, berlina) => {
    const { id: jobId } = await company.addAssignedJob({ pickupAddress: PRIVATE, priceCents: PRICE_CENTS });
    const params = {
      id: (await receiveBooking(company, { subject: PRIVATE, from: `${PRIVATE} <a@customer.test>` })).id,
    };
    const mailbox = { host: '127.0.0.1', port: berlina.mail.port, username: 'office', password: 'secret' };
    return [
      sample(requests.listRequests),
      sample(requests.getRequestSummary),
      sample(requests.getRequest, { params }),
      sample(requests.listLikelyJobs, { params }),
      sample(requests.uploadEmail, { raw: emailFile(aBooking(company)) }),
      sample(requests.pasteRequest, { body: { text: 'Tomorrow at 9 from Linate' } }),
      sample(requests.correctRequest, { params, body: { kind: 'change', jobId } }),
      sample(requests.markRequestOpened, { params }),
      sample(requests.confirmRequest, { params }),
      sample(requests.rejectRequest, { params }),
      sample(requests.reopenRequest, { params }),
      sample(requests.getRequestSources),
      sample(requests.connectMailbox, { body: mailbox }),
      sample(requests.testMailbox),
      sample(requests.disconnectMailbox),
      sample(requests.renewFormKey),
    ];
  },
};
