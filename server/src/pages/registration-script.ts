import { getAllTimezones } from 'countries-and-timezones';

import { offered, usualIn } from '../accounts/regions';

/** Starts the form from the browser's own zone, and makes zone and currency follow the country. The form works without it. */
export function registrationScript(): string {
  const byCountry = Object.fromEntries(offered.country.map((country) => [country, usualIn(country)]));
  // Browsers report old names too, such as Europe/Amsterdam for what is now Europe/Brussels.
  const byZone = Object.values(getAllTimezones({ deprecated: true })).flatMap(
    ({ name, aliasOf, countries: [country] }) =>
      country ? [[name, { ...byCountry[country], timeZone: aliasOf ?? name }]] : [],
  );

  return `
const byCountry = ${JSON.stringify(byCountry)};
const byZone = ${JSON.stringify(Object.fromEntries(byZone))};
const { elements } = document.forms[0];
const fill = (values = {}) => Object.entries(values).forEach(([name, value]) => (elements[name].value = value));
if ('fresh' in document.currentScript.dataset) fill(byZone[Intl.DateTimeFormat().resolvedOptions().timeZone]);
elements.country.addEventListener('change', () => fill(byCountry[elements.country.value]));
`;
}
