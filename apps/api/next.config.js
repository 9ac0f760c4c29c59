/** @type {import('next').NextConfig} */
export default {
  // Our own server compresses every response, Next's included.
  compress: false,
  poweredByHeader: false,
  // It imports Drizzle by a computed name, which no bundler can follow.
  serverExternalPackages: ['rate-limiter-flexible'],
  // `tsc` checks the types, as in every other workspace.
  typescript: { ignoreBuildErrors: true },
};
