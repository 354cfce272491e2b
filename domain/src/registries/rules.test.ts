import { expect, test } from 'vitest';

import { isItalianTaxCode, isItalianVatNumber } from './tax-ids';
import { paperWarnings } from './vehicle-papers';

const noPapers = {
  insuranceExpiresOn: null,
  inspectionExpiresOn: null,
  licenceExpiresOn: null,
  serviceDueKm: null,
  odometerKm: 50_000,
};

test.each([
  [{ insuranceExpiresOn: '2027-02-01' }, []],
  [{ insuranceExpiresOn: '2027-01-31' }, [{ paper: 'insurance', tone: 'warning', left: 30 }]],
  [{ inspectionExpiresOn: '2027-01-01' }, [{ paper: 'inspection', tone: 'warning', left: 0 }]],
  [{ licenceExpiresOn: '2026-12-31' }, [{ paper: 'licence', tone: 'danger', left: -1 }]],
  [{ serviceDueKm: 51_001 }, []],
  [{ serviceDueKm: 51_000 }, [{ paper: 'service', tone: 'warning', left: 1000 }]],
  [{ serviceDueKm: 49_999 }, [{ paper: 'service', tone: 'danger', left: -1 }]],
])('on 1 January at 50,000 km, %o warns of %j', (papers, warnings) => {
  expect(paperWarnings({ ...noPapers, ...papers }, '2027-01-01')).toEqual(warnings);
});

test.each([
  ['04512360159', isItalianVatNumber],
  ['RSSMRA85T10A562S', isItalianTaxCode],
  ['RSSMRA85T10A56NH', isItalianTaxCode],
])('%s passes its check, and fails it with any one digit changed', (code, isValid) => {
  expect(isValid(code)).toBe(true);
  for (const { 0: digit, index } of code.matchAll(/\d/g)) {
    expect(isValid(code.slice(0, index) + ((Number(digit) + 1) % 10) + code.slice(index + 1))).toBe(false);
  }
});
