/* global BUILD */
// Keeps the app's own files, so that it opens with no network. It never sees or stores an API reply.
// The build script puts BUILD, with this release's version and files, in front of this text.
const CACHE = `app-${BUILD.version}`;

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(BUILD.files))
      .then(() => self.skipWaiting()),
  );
});

async function dropOldReleases() {
  // The release before this one stays, for a tab that is still running it.
  const older = (await caches.keys()).filter((name) => name !== CACHE).slice(0, -1);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

self.addEventListener('activate', (event) => event.waitUntil(dropOldReleases()));

const saved = (request, cacheName) => caches.match(request, { cacheName, ignoreVary: true });

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (/^\/(api|sandbox|healthz)(\/|$)/.test(pathname)) return;

  if (request.mode === 'navigate') {
    // The server's page comes first, so that a new release is seen at once.
    event.respondWith(fetch(request).catch(() => saved('/', CACHE)));
  } else if (pathname.startsWith('/_expo/') || BUILD.files.includes(pathname)) {
    const cacheName = BUILD.files.includes(pathname) ? CACHE : undefined;
    event.respondWith(saved(request, cacheName).then((reply) => reply ?? fetch(request)));
  }
});
