import { inBothLanguages } from '@berlina/domain/core/language';

export const papers = inBothLanguages({
  en: {
    insurance: 'Insurance',
    inspection: 'Inspection',
    licence: 'Licence',
    expiresIn: { one: '%{paper} expires tomorrow', other: '%{paper} expires in %{count} days' },
    expiresToday: '%{paper} expires today',
    expired: '%{paper} expired on %{day}',
    lastsUntil: '%{paper} valid until %{day}',
    serviceDue: 'Service due in %{km}',
    serviceOverdue: 'Service overdue by %{km}',
  },
  it: {
    insurance: 'Assicurazione',
    inspection: 'Revisione',
    licence: 'Autorizzazione',
    expiresIn: { one: '%{paper}: scade domani', other: '%{paper}: scade tra %{count} giorni' },
    expiresToday: '%{paper}: scade oggi',
    expired: '%{paper} scaduta: %{day}',
    lastsUntil: '%{paper} valida fino al %{day}',
    serviceDue: 'Tagliando tra %{km}',
    serviceOverdue: 'Tagliando superato di %{km}',
  },
});
