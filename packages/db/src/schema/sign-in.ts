import { index, integer, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

// better-auth and rate-limiter-flexible name these columns, and use Dates for times.

const record = {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
};

const ownedByUser = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

/** One signed-in device. Its `token` is the API's refresh token. */
export const sessions = pgTable(
  'sessions',
  {
    ...record,
    ...ownedByUser,
    token: text().notNull().unique(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    ipAddress: text(),
    userAgent: text(),
  },
  (table) => [index().on(table.userId)],
);

/** A user's Google identity. */
export const linkedAccounts = pgTable(
  'linked_accounts',
  {
    ...record,
    ...ownedByUser,
    providerId: text().notNull(),
    accountId: text().notNull(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: timestamp({ withTimezone: true }),
    refreshTokenExpiresAt: timestamp({ withTimezone: true }),
    scope: text(),
    password: text(),
  },
  (table) => [index().on(table.userId), unique().on(table.providerId, table.accountId)],
);

/** A hashed sign-in code, with its count of tries. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    ...record,
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.identifier)],
);

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: timestamp({ withTimezone: true }),
});
