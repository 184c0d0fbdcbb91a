import { writeFileSync } from 'node:fs';
import { collectLicenses, LICENSES_PATH } from './collectLicenses.js';

writeFileSync(LICENSES_PATH, `${JSON.stringify(collectLicenses(), null, 2)}\n`);
