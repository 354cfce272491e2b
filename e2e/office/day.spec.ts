import { expect, test } from '../support/journey';

test('Day shows a colleague’s new job by itself', async ({ company, openAs }) => {
  const page = await openAs(company.owner);
  await company.addJob({ pickupAt: `${company.today}T23:50` });
  await expect(page.getByRole('button', { name: /23:50.*Malpensa/ })).toContainText('Unassigned');
});
