import {
  ERROR_STATUS,
  SERVER_TIME_HEADER,
  type BodyOf,
  type Endpoint,
  type ResponseOf,
} from '@study/shared';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { ApiError, UnreachableError } from '@/lib/api';
import { http } from '@/lib/api/transport';

type Handler<E extends Endpoint> = (request: {
  body: BodyOf<E>;
  url: string;
  token: string | undefined;
}) => ResponseOf<E> | Promise<ResponseOf<E>>;

const handlers = new Map<Endpoint, jest.Mock>();

/**
 * Scripts an endpoint beneath the real client, and returns a mock that records its calls. Throw an
 * `ApiError` to refuse. An endpoint with no script cannot be reached.
 */
export function serve<E extends Endpoint>(endpoint: E, handler: Handler<E>): jest.Mock {
  const recorded = jest.fn(handler);
  handlers.set(endpoint, recorded);
  return recorded;
}

export function resetServer(): void {
  handlers.clear();
}

async function answer({ method, url = '', data, headers }: InternalAxiosRequestConfig) {
  for (const [endpoint, handler] of handlers) {
    const pattern = new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}$`);
    if (endpoint.method !== method?.toUpperCase() || !pattern.test(url)) continue;
    const token = headers.Authorization?.toString().replace('Bearer ', '');
    return handler({ body: endpoint.body?.parse(JSON.parse(data)), url, token });
  }
  throw new UnreachableError();
}

http.defaults.adapter = async (config) => {
  const reply = { config, statusText: '', headers: { [SERVER_TIME_HEADER]: String(Date.now()) } };
  try {
    return { ...reply, status: 200, data: await answer(config) };
  } catch (error) {
    if (error instanceof UnreachableError) throw new AxiosError('Network Error');
    if (!(error instanceof ApiError)) throw error;
    const { code, message } = error;
    return { ...reply, status: ERROR_STATUS[code], data: { error: { code, message } } };
  }
};
