// Routes API requests around the service worker. Each would otherwise start it, and delay its replacement by a new build.
self.addEventListener('install', (event) => {
  event.addRoutes?.({ condition: { urlPattern: '/api/*' }, source: 'network' });
});
