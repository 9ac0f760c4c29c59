import { emailSchema, ROLES, subjectKeySchema, type Role } from '@study/shared';
import { Argument, type Command } from 'commander';

async function setRole(
  address: string,
  role: Role,
  options: { subjects?: string[] },
): Promise<void> {
  const email = emailSchema.safeParse(address).data;
  if (!email) throw new Error(`"${address}" is not an e-mail address.`);

  const subjects = (options.subjects ?? []).flatMap((list) => list.split(',')).filter(Boolean);
  if (subjects.length > 0 && role !== 'teacher') throw new Error('Only a teacher has subjects.');
  for (const key of subjects) {
    const [issue] = subjectKeySchema.safeParse(key).error?.issues ?? [];
    if (issue) throw new Error(`"${key}" is not a subject key. ${issue.message}.`);
  }

  const { runTask } = await import('#server/tasks/run');
  await runTask({ name: 'grantRole', input: { email, role, subjects } });
}

export function addRole(program: Command): void {
  program
    .command('role')
    .description('Give an account a role, whether or not it has signed in yet.')
    .argument('<email>')
    .addArgument(new Argument('<role>').choices(ROLES))
    .option('--subjects <keys...>', "a teacher's subjects, such as maths physics (default: all)")
    .action(setRole);
}
