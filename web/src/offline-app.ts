/** Installs the service worker that lets the app open with no network. */
export function keepAppUpToDate(): void {
  addEventListener('load', () => void navigator.serviceWorker?.register('/service-worker.js'));
}
