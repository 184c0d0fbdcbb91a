import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { mapValues } from 'es-toolkit';
import { apiConfigSchema, cliConfigSchema, workerConfigSchema } from './config.js';

const SCHEMAS = { API: apiConfigSchema, worker: workerConfigSchema, CLI: cliConfigSchema };
const SETTING_ROW_PATTERN = /^\| `([A-Z_]+)` +\| (.+?) +\| `?(.+?)`? +\|/gm;

const page = await readFile(new URL('../../docs/operations.md', import.meta.url), 'utf8');

function listDocumentedDefaults(processName) {
  const entries = [...page.matchAll(SETTING_ROW_PATTERN)]
    .filter(([, , processNames]) => processNames.split(', ').includes(processName))
    .map(([, variable, , defaultText]) => [variable, defaultText]);
  return Object.fromEntries(entries);
}

function describeDefault(variableSchema) {
  const { success, data: value } = variableSchema.safeParse(undefined);
  if (!success) return 'required';
  if (value === undefined) return 'unset';
  if (Array.isArray(value) && value.length > 0) return `${value.length} URLs`;
  return typeof value === 'string' ? value : JSON.stringify(value);
}

describe('the settings table in docs/operations.md', () => {
  for (const [processName, { shape }] of Object.entries(SCHEMAS)) {
    it(`lists each variable of the ${processName} with its default`, () => {
      assert.deepEqual(listDocumentedDefaults(processName), mapValues(shape, describeDefault));
    });
  }
});
