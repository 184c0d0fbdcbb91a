import { Command } from 'commander';
import { runMain } from '../core/runMain.js';
import { createExportCommand } from './exportCommand.js';
import { createImportCommand } from './importCommand.js';
import { createMigrateCommand } from './migrateCommand.js';
import { createReadListCommand, createReadPostCommand } from './readBoardCommands.js';
import { createReadFeedCommand } from './readFeedCommand.js';
import { createReadMallCommand } from './readMallCommand.js';
import { createRematchCommand } from './rematchCommand.js';
import { createSetRoleCommand } from './setRoleCommand.js';

const program = new Command('npm run cli --')
  .description("Salgak's operator commands. Those that use the database read DATABASE_URL.")
  .addCommand(createMigrateCommand())
  .addCommand(createSetRoleCommand())
  .addCommand(createImportCommand())
  .addCommand(createRematchCommand())
  .addCommand(createReadListCommand())
  .addCommand(createReadPostCommand())
  .addCommand(createReadMallCommand())
  .addCommand(createReadFeedCommand())
  .addCommand(createExportCommand());

// A consumer such as `head` may close the pipe before the output ends.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

await runMain(() => program.parseAsync());
