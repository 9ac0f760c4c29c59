export { dropQueryClients, queryClientOf } from './clients';
export { keptQuery } from './kept-query';
