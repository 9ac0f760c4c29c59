import { AVATARS, DEFAULT_PLAN_MINUTES } from '@study/shared';
import { boolean, date, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { boardEnum, classLevelEnum, instant, roleEnum, subscriptionStatusEnum } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  role: roleEnum(),
  /** A teacher's subjects. Empty means all. */
  subjectKeys: text().array().notNull().default([]),
  // better-auth reads and writes the rest, with times as Dates.
  name: text().notNull().default(''),
  emailVerified: boolean().notNull().default(false),
  image: text(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

export const studentProfiles = pgTable(
  'student_profiles',
  {
    id: uuid().primaryKey(),
    ownerUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    avatar: text({ enum: AVATARS }).notNull(),
    board: boardEnum().notNull(),
    classLevel: classLevelEnum().notNull(),
    examDate: date(),
    excludedSubjects: text().array().notNull().default([]),
    planVideoMin: integer().notNull().default(DEFAULT_PLAN_MINUTES.video),
    planTestMin: integer().notNull().default(DEFAULT_PLAN_MINUTES.test),
    planReadMin: integer().notNull().default(DEFAULT_PLAN_MINUTES.read),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerUserId)],
);

export const subscriptions = pgTable('subscriptions', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  productId: text().notNull(),
  status: subscriptionStatusEnum().notNull(),
  expiresAt: instant().notNull(),
});
