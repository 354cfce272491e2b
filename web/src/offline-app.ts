import { HOUR_MS } from '@berlina/domain/core/time';

// The tabs' own addresses. Anywhere deeper, or under a sheet, someone may be in the middle of typing.
const RESTING_PLACES = /^\/(day|calendar|my-jobs|expenses|alerts)$/;

/** Installs the service worker that lets the app open with no network, and moves to each new version by itself. */
export function keepAppUpToDate(): void {
  const { serviceWorker } = navigator;
  if (!serviceWorker) return;
  let hasWorker = Boolean(serviceWorker.controller);
  let isOutdated = false;

  const reloadIfUnnoticed = (): void => {
    const isAtRest = RESTING_PLACES.test(location.pathname) && !document.querySelector('[role="dialog"]');
    if (isOutdated && document.hidden && isAtRest) location.reload();
  };
  serviceWorker.addEventListener('controllerchange', () => {
    isOutdated = hasWorker;
    hasWorker = true;
    reloadIfUnnoticed();
  });

  const lookForUpdate = (): void =>
    void serviceWorker.ready.then((registration) => registration.update()).catch(() => undefined);
  document.addEventListener('visibilitychange', () => (document.hidden ? reloadIfUnnoticed() : lookForUpdate()));
  setInterval(lookForUpdate, HOUR_MS);

  addEventListener('load', () => {
    serviceWorker.register('/service-worker.js').catch(() => undefined);
    // Asks the browser not to evict unsent actions when the disk runs low.
    void navigator.storage.persist();
  });
}
