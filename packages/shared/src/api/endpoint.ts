import type { z } from 'zod';

/**
 * Who may call an endpoint. `profile` is the family that owns the `:profileId` in its path, and
 * `family` is any student or parent.
 */
export type Access = 'public' | 'account' | 'family' | 'profile' | 'teacher' | 'editor';

/** One JSON call, declared once for the server that serves it and the app that makes it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` in it is a UUID. */
  path: string;
  access: Access;
  body?: z.ZodType;
  response: z.ZodType;
}

export function endpoint<const E extends Endpoint>(declared: E): E {
  return declared;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type BodyInputOf<E extends Endpoint> = E extends { body: infer B } ? z.input<B> : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: infer B } ? z.output<B> : undefined;
export type ResponseOf<E extends Endpoint> = z.output<E['response']>;

export function pathOf<E extends Endpoint>({ path }: E, params: ParamsOf<E>): string {
  return path.replace(/:(\w+)/g, (_, name: keyof ParamsOf<E>) => encodeURIComponent(params[name]));
}

/** Every response carries the server's time in this header, as an instant. */
export const SERVER_TIME_HEADER = 'x-server-time';
