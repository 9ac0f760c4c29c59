const { generateSW } = require('workbox-build');

const pictures = (cacheName, maxEntries) => ({
  cacheName,
  expiration: { maxEntries, purgeOnQuotaError: true },
});

generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,ttf,png,ico,webmanifest}'],
  // Expo keeps a package's assets, such as the fonts, under a folder that Workbox would skip.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  // What has a hash in its name was just loaded by the page, and need not be downloaded twice.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/app/index.html',
  runtimeCaching: [
    { urlPattern: /\/images\//, handler: 'CacheFirst', options: pictures('images', 8000) },
    {
      urlPattern: /\/posters\//,
      handler: 'StaleWhileRevalidate',
      options: pictures('posters', 600),
    },
  ],
  // A new version replaces the kept copy but reloads no page, so it never interrupts a test.
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: 'dist/sw.js',
}).then(({ warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
});
