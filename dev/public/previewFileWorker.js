// Serves the preview's files from the Cache API, so that an <img> loads them by URI as it does on a phone.

self.addEventListener("install", () => self.skipWaiting());

// A forced reload bypasses the worker, so each page asks to be controlled.
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  if (new URL(event.request.url).pathname.startsWith("/preview-files/")) {
    const cachedResponse = self.caches.match(event.request.url, { cacheName: "preview-files" });
    event.respondWith(cachedResponse.then((response) => response ?? new Response(null, { status: 404 })));
  }
});
