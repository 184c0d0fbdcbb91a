import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { unwrapLink } from './unwrapLink.js';

const TARGET = 'https://shop.example/item?no=7&coupon=A~~~';
const ENCODED_TARGET = encodeURIComponent(TARGET);

describe('unwrapLink', () => {
  const wrappedLinks = [
    `https://s.ppomppu.co.kr?idno=1&target=${btoa(TARGET)}&encode=on`,
    `//web.ruliweb.com/link.php?ol=${ENCODED_TARGET}&bbs=1020`,
    `https://unsafelink.com/${TARGET}`,
    `https://link.fmkorea.org/link.php?url=${ENCODED_TARGET}&lnu=1`,
    `https://click.linkprice.com/click.php?m=shop&tu=${ENCODED_TARGET}`,
    `https://link.gmarket.co.kr/gate/channel?target-url=${ENCODED_TARGET}`,
  ];
  for (const link of wrappedLinks) {
    it(`unwraps ${link.split('?')[0]}`, () => {
      assert.equal(unwrapLink(link), TARGET);
    });
  }

  it('keeps a plus sign inside base64', () => {
    const link = 'https://s.ppomppu.co.kr/?target=aHR0cHM6Ly9hLmV4YW1wbGUvfn5+';
    assert.equal(unwrapLink(link), 'https://a.example/~~~');
  });

  it('unwraps nested wrappers', () => {
    const link = `https://unsafelink.com/https://click.linkprice.com/click.php?tu=${ENCODED_TARGET}`;
    assert.equal(unwrapLink(link), TARGET);
  });

  it('keeps a wrapper whose target is not a web address', () => {
    const link = 'https://link.fmkorea.org/link.php?url=javascript:alert(1)';
    assert.equal(unwrapLink(link), link);
  });

  for (const link of ['javascript:alert(1)', 'file:///tmp/a', '/relative', '', null, undefined]) {
    it(`returns null for ${JSON.stringify(link)}`, () => {
      assert.equal(unwrapLink(link), null);
    });
  }
});
