import { inBothLanguages } from '@berlina/domain/core/language';

export const onTheRoad = inBothLanguages({
  en: {
    title: 'On the road',
    stage: { startedAt: 'On the way', arrivedAt: 'At pickup', boardedAt: 'On board' },
    since: '%{stage} since %{time}',
    position: 'Last position',
    old: 'The phone may have no signal, or may have stopped sharing.',
    none: 'No position yet. The driver may not be sharing their location.',
    trackingOff: 'Tracking is turned off for your company.',
    openMap: 'Open in maps',
  },
  it: {
    title: 'In viaggio',
    stage: { startedAt: 'In arrivo', arrivedAt: 'Sul posto', boardedAt: 'A bordo' },
    since: '%{stage} dalle %{time}',
    position: 'Ultima posizione',
    old: 'Il telefono potrebbe essere senza segnale o aver interrotto la condivisione.',
    none: 'Ancora nessuna posizione. L’autista potrebbe non condividerla.',
    trackingOff: 'La localizzazione è disattivata per la tua azienda.',
    openMap: 'Apri nelle mappe',
  },
});
