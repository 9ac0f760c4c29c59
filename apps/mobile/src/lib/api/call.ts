import {
  pathOf,
  type BodyInputOf,
  type Endpoint,
  type ParamsOf,
  type ResponseOf,
} from '@study/shared';
import type { AxiosRequestConfig } from 'axios';
import { exchangeAuthorized } from './authorized';
import { exchange } from './transport';

type Options<E extends Endpoint> = Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress'
> &
  (keyof ParamsOf<E> extends never ? { params?: never } : { params: ParamsOf<E> }) &
  // An endpoint that declares no JSON body may take a multipart one.
  (E extends { body: unknown } ? { body: BodyInputOf<E> } : { body?: FormData });

type Arguments<E extends Endpoint> = object extends Options<E> ? [Options<E>?] : [Options<E>];

/** Resolves to the parsed response. Rejects with an `ApiError` or an `UnreachableError`. */
export async function call<E extends Endpoint>(
  endpoint: E,
  ...[options]: Arguments<E>
): Promise<ResponseOf<E>> {
  const { params = {}, body, ...settings } = options ?? {};
  const send = endpoint.access === 'public' ? exchange : exchangeAuthorized;
  const url = pathOf(endpoint, params as ParamsOf<E>);
  const answer = await send({ ...settings, method: endpoint.method, url, data: body });
  return endpoint.response.parse(answer) as ResponseOf<E>;
}
