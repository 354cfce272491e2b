import { button, press } from '../support/controls';
import { expect, test } from '../support/journey';

test('a list under another screen fetches no further pages', async ({ company, openAs }) => {
  await Promise.all(Array.from({ length: 120 }, (_, n) => company.addClient({ name: `Hotel ${100 + n}` })));
  const page = await openAs(company.owner, '/registries');
  const laterPages: string[] = [];
  page.on('request', (request) => /clients\?.*cursor=[^&]/.test(request.url()) && laterPages.push(request.url()));

  await press(page, /Hotel 100/);
  await press(page, 'Edit');
  await button(page, 'Save').waitFor();

  await expect(page.getByText('Hotel 145')).toHaveCount(0);
  expect(laterPages).toEqual([]);
});
