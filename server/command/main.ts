#!/usr/bin/env node
import { Argument, Option, program } from 'commander';
import { dateOrder } from '../../contract/imports';
import { IMPORT_KINDS } from '../../contract/imports.rules';
import { version } from '../../package.json';
import { CommandError } from '../errors';
import { releaseStock } from './releaseStock';
import { sendFile } from './sendFile';

program.name('perks').description('The Employee Perks backend').version(version);

program
  .command('demo')
  .description('run the backend and the browser app on this machine, with sample data')
  .action(async () => (await import('./demo')).demo());

program
  .command('serve')
  .description(
    'run the real server (needs SMTP_URL, MAIL_FROM, PERKS_SECRET, PERKS_OPERATOR_TOKEN)',
  )
  .action(async () => (await import('./serve')).serve());

program
  .command('import')
  .description(
    'send a CSV file or an .xlsx workbook to the server at PERKS_URL (needs PERKS_OPERATOR_TOKEN)',
  )
  .addArgument(new Argument('<kind>', 'what the file holds').choices(IMPORT_KINDS))
  .argument('<file>', 'a file with a header row')
  .option('--dry-run', 'print the outcome and change nothing')
  .option('--source <name>', 'read it through a layout that was saved in the console')
  .addOption(
    new Option('--dates <order>', 'how to read dates such as 03/04/2027').choices(
      dateOrder.options,
    ),
  )
  .action(sendFile);

program
  .command('release-stock')
  .description('after a restore, put the held gift cards back on sale (needs PERKS_OPERATOR_TOKEN)')
  .action(releaseStock);

program
  .command('move-to-postgres')
  .description(
    'with the server stopped, copy the embedded database to the empty one at DATABASE_URL (needs PERKS_SECRET)',
  )
  .action(async () => (await import('./maintenance')).moveToPostgres());

program
  .command('replace-secret')
  .description(
    'with every server stopped, store the data under PERKS_NEW_SECRET (needs PERKS_SECRET)',
  )
  .action(async () => (await import('./maintenance')).changeSecret());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof CommandError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
