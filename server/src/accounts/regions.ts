import { getAllCountries, getAllTimezones } from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';

import type { Regions } from '@berlina/domain/accounts/company';
import type { Language } from '@berlina/domain/core/language';

const currencyOf: Record<string, string> = countryToCurrency;
const zones = Object.values(getAllTimezones()).filter(({ countries }) => countries.length > 0);

// Every amount is kept in cents.
const hasCents = (currency: string): boolean =>
  new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits === 2;

/** What a company may choose from. */
export const offered: Record<'country' | 'timeZone' | 'currency', string[]> = {
  country: Object.keys(getAllCountries()),
  timeZone: zones.map(({ name }) => name),
  currency: [...new Set(Object.values(currencyOf))].filter(hasCents),
};

/** A country's zone and currency. Either is blank where there is no single answer. */
export function usualIn(country: string): { country: string; timeZone: string; currency: string } {
  const shared = zones.filter(({ countries }) => countries.some((code) => code === country));
  const own = shared.filter(({ countries }) => countries[0] === country);
  const [zone, another] = own.length > 0 ? own : shared;
  return { country, timeZone: zone && !another ? zone.name : '', currency: currencyOf[country] ?? '' };
}

export function regionsIn(language: Language): Regions {
  const countryNames = new Intl.DisplayNames(language, { type: 'region' });
  const currencyNames = new Intl.DisplayNames(language, { type: 'currency' });
  const { compare } = new Intl.Collator(language);
  const byLabel = (a: { label: string }, b: { label: string }): number => compare(a.label, b.label);

  return {
    countries: offered.country.map((value) => ({ value, label: countryNames.of(value) ?? value })).sort(byLabel),
    currencies: offered.currency
      .map((value) => ({ value, label: `${value} · ${currencyNames.of(value)}` }))
      .sort(byLabel),
    timeZones: zones.map(({ name, countries }) => ({
      value: name,
      label: name.replaceAll('_', ' ').replaceAll('/', ' / '),
      detail: countries.map((country) => countryNames.of(country)).join(', '),
    })),
  };
}
