export const DEMO_PASSWORD = 'berlina-demo';
export const DEV_SECRET = 'for-development-only-0123456789abcdef';

export const demoLogins = {
  owner: 'owner@berlina.test',
  office: 'office@berlina.test',
  driver: 'driver@berlina.test',
  secondDriver: 'driver2@berlina.test',
  disabled: 'disabled@berlina.test',
  emptyCompany: 'owner@empty.test',
};
