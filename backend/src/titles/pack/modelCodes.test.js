import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseTitle } from '../parseTitle.js';
import { parsePack } from './parsePack.js';

describe('figures that only look like a weight or volume', () => {
  for (const name of ['새봄 34GX810A', '새봄 24G550B', '새봄 43LX5QPNA']) {
    it(`finds no pack in the model code of "${name}"`, () => assert.equal(parsePack(name), null));
  }

  for (const title of ['게이밍 조립PC 라이젠 16G', '2.4G 무선 게임패드', '등산 백팩 28L']) {
    it(`gives the durable good "${title}" no pack`, () => {
      assert.equal(parseTitle({ title }).pack, null);
    });
  }

  for (const name of ['즉석밥 210gx24ea', '즉석밥 210gx12x2', '즉석밥 210gx24개']) {
    it(`still parses the multiplier of "${name}"`, () => {
      assert.deepEqual(parsePack(name), { unit: 'g', unitSize: 210, count: 24 });
    });
  }
});
