import type { Command } from 'commander';
import type { ServeOptions } from '#server/serve';

export function addServe(program: Command): void {
  program
    .command('serve')
    .description('Serve the API and the web app, both built already.')
    .option('--library', 'publish the library first')
    .option('--lan', 'listen on the local network, and print a QR code for a phone')
    .action(async (options: ServeOptions) => {
      const { serveUntilStopped } = await import('#server/serve');
      await serveUntilStopped(options);
      // Next keeps timers of its own, and offers no way to end them.
      process.exit(0);
    });
}
