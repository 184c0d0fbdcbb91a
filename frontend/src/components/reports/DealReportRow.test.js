import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { apiMock } from '../../../test/apiMock';
import { buildDeal } from '../../../test/deals';
import { fillField, pressByRole } from '../../../test/interactions';
import { renderElement } from '../../../test/render';
import { storeSession } from '../../../test/session';
import { DealReportRow } from './DealReportRow';

const openSheet = () => pressByRole('button', /잘못된 정보 신고/);

describe('DealReportRow', () => {
  beforeEach(async () => {
    apiMock.onPost('/deals/deal-1/reports').reply(204);
    await storeSession();
    await renderElement(<DealReportRow deal={buildDeal()} />);
    await openSheet();
    await fillField('설명 (선택)', '품절이에요');
  });

  it('keeps the note when the sheet is closed and opened again', async () => {
    await pressByRole('button', '닫기');
    await openSheet();

    expect(screen.getByLabelText('설명 (선택)')).toHaveDisplayValue('품절이에요');
  });

  it('starts empty after a report was sent', async () => {
    await pressByRole('radio', '가격이 달라요');
    await pressByRole('button', '신고하기');
    await openSheet();

    expect(screen.getByLabelText('설명 (선택)')).toHaveDisplayValue('');
  });

  it('announces a missing reason to screen readers', async () => {
    await pressByRole('button', '신고하기');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '신고 사유를 골라 주세요.',
    );
  });
});
