import { Command } from 'commander';
import { addLibraryPreview } from '#cli/library-preview';
import { addLibraryPublish } from '#cli/library-publish';
import { addLibraryRender } from '#cli/library-render';
import { addLibraryReview } from '#cli/library-review';
import { addRole } from '#cli/role';
import { addServe } from '#cli/serve';

// Each command is declared in a file of its own, and imports what it runs only inside its action,
// so that no command waits for another's code to load.

const program = new Command('pnpm study').description('Run the server and manage its content.');
const library = program
  .command('library')
  .description('Check, preview, render and publish the library.');

addServe(program);
addRole(program);
addLibraryReview(library);
addLibraryPublish(library);
addLibraryPreview(library);
addLibraryRender(library);

try {
  await program.parseAsync();
} catch (error) {
  program.error(error instanceof Error ? error.message : String(error));
}
