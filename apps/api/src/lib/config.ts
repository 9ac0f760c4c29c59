import { dirname, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

export const PROJECT_ROOT = join(dirname(fileURLToPath(import.meta.url)), '../../../..');

const wholeNumber = z.coerce.number().int().min(0);

function folder(inProject: string): z.ZodType<string> {
  return z
    .string()
    .default(join(PROJECT_ROOT, inProject))
    .transform((path) => resolve(path));
}

const configSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber.max(65_535).default(3000),
  DATA_DIR: folder('data'),
  WEB_DIR: folder('apps/mobile/dist'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  /** How many reverse proxies stand before the server. With none, `X-Forwarded-For` is ignored. */
  TRUSTED_PROXIES: wholeNumber.default(0),
  SECRET: z.string().min(32).optional(),
  /** Speaks the lessons in place of the default voice: text in, WAV out. */
  VOICE_COMMAND: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('warn'),
});
export type Config = z.infer<typeof configSchema>;

/** Reads the settings from environment variables. An empty one counts as unset. */
export function readConfig(env: Record<string, string | undefined> = process.env): Config {
  const parsed = configSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (!parsed.success) throw new Error(`A setting is wrong:\n${z.prettifyError(parsed.error)}`);
  if (parsed.data.SMTP_URL && !parsed.data.MAIL_FROM) {
    throw new Error('A setting is missing: SMTP_URL needs MAIL_FROM, the address that sends.');
  }
  return parsed.data;
}
