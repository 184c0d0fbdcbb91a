import { Command, Option } from 'commander';
import cors from 'cors';
import express from 'express';
import { startHttpServer } from '../../backend/src/core/httpServer.js';
import { runExpo } from '../expo.js';
import { createStubApi, FAULT_TYPES } from './createStubApi.js';

const fault = new Command('npm run dev:stub --')
  .description('Run the app against fixtures, with no database.')
  .option('--route <route>', 'the one route to affect, such as "GET /deals"')
  .option('--delay-ms <milliseconds>', 'delay each response', Number)
  .addOption(new Option('--type <fault>', 'fail each request').choices(FAULT_TYPES))
  .parse()
  .opts();

const stubApi = createStubApi();
stubApi.injectFault(fault);

const { port } = await startHttpServer(express().use(cors(), stubApi.app), {
  host: '0.0.0.0',
  port: 0,
});
const { exitCode } = await runExpo(['start'], {
  env: { EXPO_PUBLIC_API_PORT: String(port) },
  stdio: 'inherit',
  reject: false,
});
process.exit(exitCode);
