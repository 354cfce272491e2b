import { expect, submitSignIn, test } from '../support/journey';

test('acceptance check 12: a disabled member is told that their access is removed', async ({
  company,
  openBrowser,
}) => {
  const { email } = await company.addMember({ status: 'disabled' });
  const page = await openBrowser();

  await submitSignIn(page, email, 'a wrong password');
  await expect(page.getByText('Email or password incorrect')).toBeVisible();

  await submitSignIn(page, email);
  await expect(page.getByText('Your access has been removed')).toBeVisible();
});
