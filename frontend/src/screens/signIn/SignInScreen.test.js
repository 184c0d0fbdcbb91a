import { act, screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { itOnAndroid, pressHardwareBack } from '../../../test/hardwareBack';
import { fillField, pressByRole } from '../../../test/interactions';
import { getCurrentRoute, renderScreen } from '../../../test/render';
import { getRequestBodies } from '../../../test/requests';
import { getStoredSession, SIGN_IN_RESPONSE } from '../../../test/session';
import { navigationRef } from '../../navigation/navigationRef';
import { SignInScreen } from './SignInScreen';

const EMAIL = 'mina@example.com';

async function requestCode(email = EMAIL) {
  await fillField('이메일', email);
  await pressByRole('button', '인증번호 받기');
}

describe('SignInScreen', () => {
  beforeEach(async () => {
    apiMock.onPost('/auth/otp/request').reply(200, { resendInSeconds: 30 });
    apiMock.onPost('/auth/otp/verify').reply(200, SIGN_IN_RESPONSE);
    await renderScreen(SignInScreen);
    const routes = [{ name: 'DealDetail' }, { name: 'Subject' }];
    await act(async () => navigationRef.resetRoot({ index: 1, routes }));
  });

  it('explains a malformed address without a request', async () => {
    await requestCode('mina@');

    expect(await screen.findByText('이메일 주소를 다시 확인해 주세요.')).toBeOnTheScreen();
    expect(apiMock.history.post).toEqual([]);
  });

  it('submits the digits of a pasted code, and returns to the previous screen', async () => {
    await requestCode();

    await fillField('인증번호', '인증번호 123 456');

    await waitFor(() => expect(getCurrentRoute().name).toBe('DealDetail'));
    expect(getRequestBodies('post', '/auth/otp/verify')).toEqual([
      { email: EMAIL, code: '123456' },
    ]);
  });

  it('saves the tokens of a password sign-in', async () => {
    apiMock.onPost('/auth/login').reply(200, SIGN_IN_RESPONSE);
    await pressByRole('tab', '비밀번호로');
    await fillField('이메일', EMAIL);
    await fillField('비밀번호', 'correct horse');

    await pressByRole('button', '로그인');

    await waitFor(() => expect(getCurrentRoute().name).toBe('DealDetail'));
    expect(await getStoredSession()).toMatchObject({ userId: 'user-1', refreshToken: 'refresh-9' });
  });

  it('counts down in place of the resend button', async () => {
    await requestCode();

    expect(await screen.findByText(/\d+초 뒤 다시 받기/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '다시 받기' })).toBeNull();
  });

  it('sends another code once the countdown has ended', async () => {
    apiMock.onPost('/auth/otp/request').reply(200, { resendInSeconds: 1 });
    await requestCode();

    await pressByRole('button', '다시 받기');

    expect(await screen.findByText('인증번호를 다시 보냈어요.')).toBeOnTheScreen();
    expect(apiMock.history.post).toHaveLength(2);
  });

  it('reuses the last code when the same address is entered again', async () => {
    await requestCode();
    await pressByRole('button', '이메일 다시 입력하기');

    await requestCode();

    expect(await screen.findByLabelText('인증번호')).toBeOnTheScreen();
    expect(apiMock.history.post).toHaveLength(1);
  });

  itOnAndroid('returns from the code to the address on the back button', async () => {
    await requestCode();
    await screen.findByLabelText('인증번호');

    await pressHardwareBack();

    expect(screen.getByLabelText('이메일')).toHaveDisplayValue(EMAIL);
  });
});
