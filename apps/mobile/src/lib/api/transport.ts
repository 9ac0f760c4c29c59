import { errorBodySchema, SECOND_MS, SERVER_TIME_HEADER } from '@study/shared';
import axios, { type AxiosRequestConfig } from 'axios';
import { noteServerTime } from '../clock';
import { noteServerAnswered, noteServerSilent } from '../connection';
import { ApiError, UnreachableError } from '../errors';
import { serverUrl } from '../server-url';

export const http = axios.create({
  baseURL: serverUrl(''),
  timeout: 15 * SECOND_MS,
  validateStatus: null,
});

/** One exchange with the server, which also tells us its time and that it can be reached. */
export async function exchange(config: AxiosRequestConfig, token?: string): Promise<unknown> {
  const sentAt = performance.now();
  const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  const response = await http.request<unknown>({ ...config, headers }).catch((error: unknown) => {
    if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
  });

  // An answer without the server's time is from a gateway or a Wi-Fi sign-in page.
  const serverTime = Number(response?.headers[SERVER_TIME_HEADER]);
  if (!response || !serverTime) {
    noteServerSilent();
    throw new UnreachableError();
  }
  noteServerTime(serverTime, performance.now() - sentAt);
  noteServerAnswered();

  if (response.status < 400) return response.data;
  const { code, message } = errorBodySchema.parse(response.data).error;
  throw new ApiError(code, message);
}
