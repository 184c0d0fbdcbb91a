import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import iconv from 'iconv-lite';
import { runCli, writeTemporaryFile } from '../../test/cli.js';
import { renderTsv } from '../../test/mallFeeds.js';
import { renderJsonLd } from '../../test/mallPages.js';

const ITEM_URL = 'https://tea.example/products/7001';

describe('read-mall', () => {
  it('prints the outcome and items of a page without any config', async (test) => {
    const html = renderJsonLd({ '@type': 'Product', name: '녹차', offers: { price: 4900 } });
    const { stdout } = await runCli(['read-mall', ITEM_URL, await writeTemporaryFile(test, html)]);
    const { outcome, items } = JSON.parse(stdout);
    assert.deepEqual([outcome, items[0].price], ['ok', 4900]);
  });

  it('rejects an argument that is not a URL', async () => {
    const { stderr } = await runCli(['read-mall', 'page.html', ITEM_URL]);
    assert.match(stderr, /Expected an http or https URL/);
  });
});

describe('read-feed', () => {
  it('prints valid rows, reports invalid ones and exits with 1', async (test) => {
    const row = { id: 'A1', title: '녹차', price_pc: '4900', link: ITEM_URL };
    const bytes = iconv.encode(renderTsv({ ...row, price_pc: '' }, row), 'euc-kr');
    const filePath = await writeTemporaryFile(test, bytes);

    const result = await runCli(['read-feed', 'naver-ep', filePath, '--encoding', 'euc-kr']);

    assert.equal(JSON.parse(result.stdout).name, '녹차');
    assert.equal(result.stderr, 'line 2: price_pc: expected a value, got ""');
    assert.equal(result.exitCode, 1);
  });
});
