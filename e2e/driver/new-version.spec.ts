import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';

import { getJob } from '@berlina/domain/jobs/endpoints';

import { button } from '../support/controls';
import { inMilan, startNextJob } from '../support/driving';
import { expect, test } from '../support/journey';

/** Stands before the server. Once `isReleased`, the page and the service worker differ as a new build's would. */
async function startFront(serverUrl: string) {
  const front = { isReleased: false, takesActions: false };
  const newBuild = {
    '/index.html': (html: string) => html.replace('<html', '<html data-build="new"'),
    '/service-worker.js': (script: string) => script.replace(/(?<="index.html",revision:")/, 'new'),
  };

  const server = createServer((asked, answer) => {
    if (asked.url.endsWith('/start') && !front.takesActions) return answer.writeHead(502).end();
    const rewrite = front.isReleased && newBuild[asked.url];
    const passed = rewrite ? {} : { method: asked.method, headers: asked.headers };
    asked.pipe(
      request(serverUrl + asked.url, passed, async (reply) => {
        if (!rewrite) return reply.pipe(answer.writeHead(reply.statusCode, reply.headers));
        answer.setHeader('content-type', reply.headers['content-type']).end(rewrite(await text(reply)));
      }).on('error', () => answer.destroy()),
    );
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return Object.assign(front, { url: `http://127.0.0.1:${server.address().port}` });
}

test('an open browser app moves to a new build while it is hidden, and keeps its unsent action', async ({
  berlina,
  company,
  openAs,
}) => {
  const vehicle = await company.addVehicle({ odometerKm: 48_210 });
  const job = await company.addAssignedJob({ vehicleId: vehicle.id });
  const front = await startFront(berlina.url);
  const page = await openAs(company.driver, '/', { ...inMilan, baseURL: front.url, serviceWorkers: 'allow' });
  const setHidden = (value: boolean) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'hidden', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await expect.poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);
  await startNextJob(page);
  await button(page, 'Close job').waitFor();

  const oldWorker = await page.evaluateHandle(() => navigator.serviceWorker.controller);
  front.isReleased = true;
  // Chromium merges an update check into one still in flight, which may have fetched the old script.
  await expect(async () => {
    await setHidden(false);
    await page.waitForFunction((worker) => navigator.serviceWorker.controller !== worker, oldWorker, { timeout: 5000 });
  }).toPass();
  await expect(page.locator('html')).not.toHaveAttribute('data-build');

  await setHidden(true);
  await expect(page.locator('html')).toHaveAttribute('data-build', 'new');
  await expect(button(page, 'Close job')).toBeVisible();
  expect(await company.owner.call(getJob, { params: job })).toMatchObject({ status: 'assigned' });

  front.takesActions = true;
  await setHidden(false);
  await expect.poll(() => company.owner.call(getJob, { params: job })).toMatchObject({ status: 'started' });
});
