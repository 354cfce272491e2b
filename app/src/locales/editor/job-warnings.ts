import { inBothLanguages } from '@berlina/domain/core/language';

export const jobWarnings = inBothLanguages({
  en: {
    conflict: 'Schedule conflict',
    busy: {
      one: '%{first} already has job %{reference} on %{when}, from %{pickupAddress}.',
      other: '%{first} and %{second} already have job %{reference} on %{when}, from %{pickupAddress}.',
    },
    away: '%{name} is away from %{from} to %{to}.',
    awayOn: '%{name} is away on %{from}.',
    more: { one: 'And one more.', other: 'And %{count} more.' },
    override: 'Save anyway',
    started: 'Reassign a started job?',
    reassign: 'Reassign job',
    goBack: 'Go back',
  },
  it: {
    conflict: 'Conflitto di orario',
    busy: {
      one: '%{first} ha già il servizio %{reference}: %{when}, da %{pickupAddress}.',
      other: '%{first} e %{second} hanno già il servizio %{reference}: %{when}, da %{pickupAddress}.',
    },
    away: '%{name} non è disponibile da %{from} a %{to}.',
    awayOn: '%{name} non è disponibile %{from}.',
    more: { one: 'E un altro.', other: 'E altri %{count}.' },
    override: 'Salva comunque',
    started: 'Riassegnare un servizio in corso?',
    reassign: 'Riassegna il servizio',
    goBack: 'Torna indietro',
  },
});
