import { z } from 'zod';
import { profileSchema, roleSchema } from '../model/profile';
import { endpoint } from './endpoint';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const SIGN_IN_CODE_LENGTH = 6;
export const signInCodeSchema = z
  .string()
  .transform((typed) => typed.replace(/[\s-]/g, ''))
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/));

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  /** Null until a new user says whether they are a student or a parent. */
  role: roleSchema.nullable(),
  profiles: z.array(profileSchema),
});
export type Account = z.infer<typeof accountSchema>;

const tokensSchema = z.object({
  /** Sent as the bearer header. Short-lived. */
  token: z.string(),
  /** Exchanged for a new token at `/auth/refresh`. */
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const signedInSchema = tokensSchema.extend({ account: accountSchema });

export const getSignInOptions = endpoint({
  method: 'GET',
  path: '/auth/options',
  access: 'public',
  response: z.object({
    codeDelivery: z.enum(['mail', 'terminal']),
    /** Null when the operator has set no Google client id. */
    google: z.object({ webClientId: z.string(), iosClientId: z.string().nullable() }).nullable(),
  }),
});

export const requestSignInCode = endpoint({
  method: 'POST',
  path: '/auth/otp/request',
  access: 'public',
  body: z.object({ email: emailSchema }),
  response: z.object({}),
});

export const verifySignInCode = endpoint({
  method: 'POST',
  path: '/auth/otp/verify',
  access: 'public',
  body: z.object({ email: emailSchema, code: signInCodeSchema }),
  response: signedInSchema,
});

export const signInWithGoogle = endpoint({
  method: 'POST',
  path: '/auth/google',
  access: 'public',
  body: z.object({ idToken: z.string().max(8192) }),
  response: signedInSchema,
});

const refreshBodySchema = z.object({ refreshToken: z.string().max(512) });

export const refreshSession = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  access: 'public',
  body: refreshBodySchema,
  response: tokensSchema,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  access: 'public',
  body: refreshBodySchema,
  response: z.object({}),
});

export const getAccount = endpoint({
  method: 'GET',
  path: '/account',
  access: 'account',
  response: accountSchema,
});

/** A new user's one choice. Only the operator or an editor makes teachers and editors. */
export const chooseRole = endpoint({
  method: 'PUT',
  path: '/account/role',
  access: 'account',
  body: z.object({ role: z.enum(['student', 'parent']) }),
  response: accountSchema,
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/account',
  access: 'account',
  response: z.object({}),
});
