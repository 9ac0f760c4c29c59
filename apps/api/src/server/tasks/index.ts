import type { Role } from '@study/shared';
import type { Runtime } from '#lib/runtime';
import { grantRole } from '#services/accounts/account';
import { publishLibrary } from '#services/library/publish';

export type Say = (line: string) => void;

/** The operator's work that needs the database. A task's input must survive JSON. */
const TASKS = {
  publishLibrary,

  async grantRole(
    runtime: Runtime,
    input: { email: string; role: Role; subjects: string[] },
    say: Say,
  ): Promise<void> {
    const { email, role, subjects } = input;
    await grantRole(runtime, email, role, subjects);
    const scope = role === 'teacher' ? `, for ${subjects.join(', ') || 'all subjects'}` : '';
    say(`${email} now has the ${role} role${scope}.`);
  },
} satisfies Record<string, (runtime: Runtime, input: never, say: Say) => Promise<unknown>>;

type TaskName = keyof typeof TASKS;

export type Task = {
  [Name in TaskName]: { name: Name; input: Parameters<(typeof TASKS)[Name]>[1] };
}[TaskName];

export async function perform(runtime: Runtime, { name, input }: Task, say: Say): Promise<void> {
  await TASKS[name](runtime, input as never, say);
}
