import closeWithGrace from 'close-with-grace';
import pretty from 'pino-pretty';
import { z } from 'zod';
import { systemClock } from '../backend/src/core/clock.js';
import { baseConfigShape, parseConfig, portSchema } from '../backend/src/core/config.js';
import { startHttpServer } from '../backend/src/core/httpServer.js';
import { migrateDatabase } from '../backend/src/core/migrations.js';
import { runMain } from '../backend/src/core/runMain.js';
import { printDemoBanner, printRealDataBanner } from './banner.js';
import { ensureDatabase, getDevDatabaseUrl } from './databases.js';
import { startDemoCollector } from './demo/collector.js';
import { DEMO_MALL_NAMES } from './demo/mallOffers.js';
import { classifyDatabase, seedDemoData } from './demo/seed.js';
import { runExpo } from './expo.js';
import { describeSimulatedFeed } from './simulator/malls/createMallSimulator.js';
import { describeMallSite } from './simulator/malls/mallSites.js';
import { createDevApp, startDevStack } from './stack.js';

const devConfigSchema = z.object({
  DATABASE_URL: baseConfigShape.DATABASE_URL.default(getDevDatabaseUrl),
  LOG_LEVEL: baseConfigShape.LOG_LEVEL.default('warn'),
  PORT: portSchema.default(4000),
  APP_PORT: portSchema.default(8081),
});

function startStack({ DATABASE_URL, LOG_LEVEL }) {
  const feeds = DEMO_MALL_NAMES.map((mallName) => describeSimulatedFeed(mallName));
  const listingUrls = DEMO_MALL_NAMES.flatMap(
    (mallName) => describeMallSite(mallName).listingUrl ?? [],
  );
  return startDevStack({
    environment: {
      DATABASE_URL,
      LOG_LEVEL,
      MALL_FEEDS: JSON.stringify(feeds),
      MALL_LISTING_URLS: listingUrls.join(),
    },
    clock: systemClock,
    logDestination: pretty({ ignore: 'pid,hostname', singleLine: true }),
    onMessage: ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`),
    onPush: ({ title, body }) => console.log(`Push: ${title} | ${body}`),
  });
}

/** Migrates the database and seeds it if it is empty. Returns whether it holds demo data. */
async function prepareDatabase(context) {
  await migrateDatabase(context);
  const content = await classifyDatabase(context);
  if (content === 'empty') {
    console.log('Seeding a year of demo data. This happens once.');
    await seedDemoData(context);
  }
  return content !== 'real';
}

await runMain(async () => {
  const config = parseConfig(devConfigSchema, process.env);
  await ensureDatabase(config.DATABASE_URL);
  const stack = await startStack(config);
  const isDemo = await prepareDatabase(stack.context);

  // The dev secret is public, so an API with real data is not offered to the network.
  const api = await startHttpServer(createDevApp(stack, { hasControlPanel: isDemo }), {
    host: isDemo ? '0.0.0.0' : '127.0.0.1',
    port: config.PORT,
  });
  const collector = isDemo ? await startDemoCollector(stack) : null;
  const expo = runExpo(['start', '--port', String(config.APP_PORT)], {
    env: { EXPO_PUBLIC_API_PORT: String(api.port) },
    stdio: 'inherit',
    reject: false,
  });

  const shutdown = closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) console.error(err);
    expo.kill();
    await Promise.all([expo, api.stop(), collector?.stop()]);
    await stack.stop();
  });
  const printBanner = isDemo ? printDemoBanner : printRealDataBanner;
  printBanner({ appPort: config.APP_PORT, apiPort: api.port });

  // In a terminal, Expo reads the keyboard and is the process that receives Ctrl-C.
  await expo;
  shutdown.close();
});
