import { notFound } from '#lib/errors';
import { handle } from '#lib/serve';

// Without this, Next would answer an unknown address with a web page.
const refuse = handle(() => Promise.reject(notFound('address')));

export { refuse as DELETE, refuse as GET, refuse as PATCH, refuse as POST, refuse as PUT };
