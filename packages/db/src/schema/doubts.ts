import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { studentProfiles, users } from './accounts';
import { lessons, syllabusNodes } from './catalogue';
import { callStatusEnum, doubtStatusEnum, instant } from './columns';

export const doubts = pgTable(
  'doubts',
  {
    id: uuid().primaryKey(),
    profileId: uuid()
      .notNull()
      .references(() => studentProfiles.id, { onDelete: 'cascade' }),
    subjectNodeId: uuid()
      .notNull()
      .references(() => syllabusNodes.id),
    lessonId: uuid().references(() => lessons.id, { onDelete: 'set null' }),
    status: doubtStatusEnum().notNull(),
    teacherId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.profileId)],
);

const inDoubt = {
  doubtId: uuid()
    .notNull()
    .references(() => doubts.id, { onDelete: 'cascade' }),
};

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    ...inDoubt,
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    body: text().notNull(),
    photoId: uuid(),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.doubtId, table.sentAt)],
);

export const callRequests = pgTable(
  'call_requests',
  {
    id: uuid().primaryKey(),
    ...inDoubt,
    status: callStatusEnum().notNull(),
    roomName: text().notNull(),
    requestedAt: instant().notNull(),
    startedAt: instant(),
    endedAt: instant(),
  },
  (table) => [index().on(table.doubtId)],
);
