import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { runCli, writeTemporaryFile } from '../../test/cli.js';
import { resetDatabase } from '../../test/resetDatabase.js';
import { setUpTestContext } from '../../test/testContext.js';

const context = await setUpTestContext();
const { DATABASE_URL } = context.config;

const LINE = JSON.stringify({
  board: 'ruliweb',
  postId: '15',
  title: '[옥션] 제주 감귤 5kg (12,900원/무료)',
  postedAt: '2026-12-01T09:30:00+09:00',
});

async function importText(test, text) {
  return runCli(['import', await writeTemporaryFile(test, text)], { DATABASE_URL });
}

async function exportDeal() {
  const { id, ...deal } = JSON.parse((await runCli(['export'], { DATABASE_URL })).stdout);
  return deal;
}

describe('import command', () => {
  it('stores a line as a silent deal', async (test) => {
    await importText(test, LINE);
    const deals = await context.db.select('SELECT price, is_silent FROM deals');
    assert.deepEqual(deals, [{ price: 12900, isSilent: true }]);
  });

  it('changes nothing on a second run', async (test) => {
    await importText(test, LINE);
    const { stdout } = await importText(test, LINE);
    assert.deepEqual(JSON.parse(stdout), { created: 0, updated: 0, unchanged: 1, rejected: 0 });
  });

  it('accepts a byte order mark, CRLF and blank lines', async (test) => {
    const { stdout } = await importText(test, `\ufeff${LINE}\r\n\r\n  \r\n`);
    assert.deepEqual(JSON.parse(stdout), { created: 1, updated: 0, unchanged: 0, rejected: 0 });
  });

  it('names each bad line and keeps the good ones', async (test) => {
    const text = ['{"board"', LINE, LINE.replace('ruliweb', 'reddit')].join('\n');
    const { exitCode, stderr } = await importText(test, text);
    assert.match(stderr, /line 1: expected one JSON object/);
    assert.match(stderr, /line 3: board: /);
    assert.equal(exitCode, 1);
    assert.equal(await context.db.Deal.count(), 1);
  });

  it('reports a missing file without a stack trace', async () => {
    const { stderr } = await runCli(['import', 'missing.jsonl'], { DATABASE_URL });
    assert.match(stderr, /^Cannot open missing.jsonl: ENOENT.*$/);
  });

  it('restores what the export command printed', async (test) => {
    await importText(test, LINE);
    const expected = await exportDeal();
    await resetDatabase(context);
    await importText(test, JSON.stringify(expected));
    assert.deepEqual(await exportDeal(), expected);
  });
});
