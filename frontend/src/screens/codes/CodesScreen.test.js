import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { pressByRole } from '../../../test/interactions';
import { getCurrentRoute, renderScreen } from '../../../test/render';
import { CodesScreen } from './CodesScreen';

const buildCode = (code, overrides) => ({
  id: code,
  code,
  site: '아고다',
  siteUrl: 'https://travel.example/',
  benefit: '호텔 8% 할인',
  expiresAt: null,
  lastCheckedAt: '2026-03-02',
  valid: true,
  source: { name: '공식 페이지' },
  ...overrides,
});

function renderCodes() {
  const codes = {
    travel: [buildCode('HOTEL8'), buildCode('OLD5', { valid: false, siteUrl: null })],
    overseas: [buildCode('VITA20')],
  };
  apiMock.onGet('/codes').reply(({ params }) => [200, { items: codes[params.kind] }]);
  return renderScreen(CodesScreen);
}

describe('CodesScreen', () => {
  it('switches to the codes of overseas malls', async () => {
    await renderCodes();
    await pressByRole('tab', '해외 쇼핑몰');
    expect(await screen.findByText('VITA20')).toBeVisible();
  });

  it('keeps expired codes collapsed until asked', async () => {
    await renderCodes();
    await screen.findByText('HOTEL8');
    expect(screen.queryByText('OLD5')).toBeNull();
    await pressByRole('button', '만료 1');
    expect(screen.getByText('OLD5')).toBeVisible();
  });

  it("opens the code's site", async () => {
    await renderCodes();
    await pressByRole('button', '아고다 사이트 열기');
    expect(getCurrentRoute().params.url).toBe('https://travel.example/');
  });
});
