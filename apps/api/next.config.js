/** @type {import('next').NextConfig} */
export default {
  // Our own server compresses every response, Next's included.
  compress: false,
  poweredByHeader: false,
  // `tsc` checks the types, as in every other workspace.
  typescript: { ignoreBuildErrors: true },
};
