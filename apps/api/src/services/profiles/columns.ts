import { studentProfiles } from '@study/db';
import { getTableColumns } from 'drizzle-orm';
import { omit } from '#lib/omit';

/** Selects a `Profile`. */
export const profileColumns = omit(getTableColumns(studentProfiles), ['ownerUserId', 'createdAt']);
