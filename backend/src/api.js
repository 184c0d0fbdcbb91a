import { createMailer } from './accounts/mailer.js';
import { createContext } from './context.js';
import { runApi } from './processes/runApi.js';

await runApi((config) => createContext(config, { mailer: createMailer(config) }));
