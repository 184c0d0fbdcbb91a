import { Command } from 'commander';
import { migrateDatabase } from '../core/migrations.js';
import { withContext } from './support.js';

export function createMigrateCommand() {
  return new Command('migrate')
    .description('apply pending database migrations')
    .action(async () => {
      const names = await withContext(migrateDatabase, { requireMigrated: false });
      names.forEach((name) => console.log(`Applied ${name}`));
      console.log('The database is up to date.');
    });
}
