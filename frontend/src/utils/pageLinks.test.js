import { canLoadInPage, getDisplayHost, parseCheckoutAppLink } from './pageLinks';

describe('canLoadInPage', () => {
  it.each(['https://shop.example/1', 'HTTP://shop.example', 'about:blank'])('accepts %s', (url) => {
    expect(canLoadInPage(url)).toBe(true);
  });

  it.each(['javascript:alert(1)', 'file:///data/app', 'data:text/html,x', 'kakaotalk://pay', ''])(
    'rejects "%s"',
    (url) => {
      expect(canLoadInPage(url)).toBe(false);
    },
  );
});

describe('getDisplayHost', () => {
  it.each([
    ['https://www.Shop.example:8443/items?id=1', 'shop.example'],
    ['https://shop.example@other.example/', 'other.example'],
    ['https://other.example\\@shop.example/', 'other.example'],
  ])('shows %s as %s', (url, expectedHost) => {
    expect(getDisplayHost(url)).toBe(expectedHost);
  });
});

describe('parseCheckoutAppLink', () => {
  it("accepts a payment app's scheme", () => {
    expect(parseCheckoutAppLink('supertoss://pay?id=1')).toEqual({
      appUrl: 'supertoss://pay?id=1',
      storeUrl: null,
      needsConfirmation: false,
    });
  });

  it.each([
    'intent://pay?id=1#Intent;scheme=ispmobile;package=example.card;end',
    'intent:ispmobile://pay?id=1#Intent;package=example.card;end;',
  ])('converts the Android intent %s', (url) => {
    expect(parseCheckoutAppLink(url)).toEqual({
      appUrl: 'ispmobile://pay?id=1',
      storeUrl: 'market://details?id=example.card',
      needsConfirmation: false,
    });
  });

  it.each([
    'javascript:alert(1)',
    'sms:0100000000',
    'intent:///data/app#Intent;scheme=file;end',
    'intent:#Intent;package=example.app;end',
  ])('rejects %s', (url) => {
    expect(parseCheckoutAppLink(url)).toBeNull();
  });
});
