import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { apiMock } from '../../../test/apiMock';
import { pressByRole } from '../../../test/interactions';
import { getCurrentRoute, renderElement } from '../../../test/render';
import { createDeferredReply } from '../../../test/requests';
import { closeSignIn, SIGN_IN_RESPONSE, storeSession } from '../../../test/session';
import { queryClient } from '../../services/queryClient';
import { WishButton } from './WishButton';

const WISH_PATH = '/wishes/deals/deal-1';
const HEART = <WishButton kind="deal" id="deal-1" />;

const getWriteMethods = () =>
  apiMock.history.filter(({ url }) => url === WISH_PATH).map(({ method }) => method);

const waitUntilIdle = () =>
  waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));

async function renderSignedIn(element) {
  await storeSession();
  await renderElement(element);
  await waitUntilIdle();
}

describe('WishButton', () => {
  beforeEach(() => {
    apiMock.onGet('/wishes/ids').reply(200, { dealIds: [], productIds: [] });
  });

  it('fills before the server responds, and reverts if it refuses', async () => {
    const { reply, respond } = createDeferredReply();
    apiMock.onPut(WISH_PATH).reply(reply);
    await renderSignedIn(HEART);

    await pressByRole('button', '찜하기');
    expect(await screen.findByRole('button', { name: '찜 해제' })).toBeOnTheScreen();

    respond(409, { error: { code: 'wish_limit', message: '찜이 가득 찼어요.' } });
    expect(await screen.findByRole('button', { name: '찜하기' })).toBeOnTheScreen();
    expect(screen.getByText('찜이 가득 찼어요.')).toBeOnTheScreen();
  });

  it('queues rapid taps, so that the last one wins', async () => {
    const { reply, respond } = createDeferredReply();
    apiMock.onAny(WISH_PATH).reply(reply);
    await renderSignedIn(HEART);

    for (const name of ['찜하기', '찜 해제', '찜하기']) await pressByRole('button', name);
    expect(getWriteMethods()).toEqual(['put']);

    respond(204);
    await waitUntilIdle();
    expect(getWriteMethods()).toEqual(['put', 'delete', 'put']);
    expect(screen.getByRole('button', { name: '찜 해제' })).toBeOnTheScreen();
  });

  it('re-renders no other heart', async () => {
    const onRender = jest.fn();
    apiMock.onGet('/wishes/ids').reply(200, { dealIds: ['deal-2'], productIds: [] });
    apiMock.onPut(WISH_PATH).reply(204);
    await renderSignedIn(
      <>
        {HEART}
        <Profiler id="other" onRender={onRender}>
          <WishButton kind="deal" id="deal-2" />
        </Profiler>
      </>,
    );
    await screen.findByRole('button', { name: '찜 해제' });
    onRender.mockClear();

    await pressByRole('button', '찜하기');
    await waitUntilIdle();

    expect(getWriteMethods()).toEqual(['put']);
    expect(onRender).not.toHaveBeenCalled();
  });

  it("carries out a guest's tap after sign-in", async () => {
    apiMock.onPut(WISH_PATH).reply(204);
    await renderElement(HEART);
    await pressByRole('button', '찜하기');

    await closeSignIn(SIGN_IN_RESPONSE);
    await waitUntilIdle();

    expect(getWriteMethods()).toEqual(['put']);
  });

  it("drops a guest's tap when Sign-in is cancelled", async () => {
    await renderElement(HEART);
    await pressByRole('button', '찜하기');

    await closeSignIn();

    expect(getWriteMethods()).toEqual([]);
  });

  it('shows the offline toast instead of Sign-in', async () => {
    await renderElement(HEART);
    await act(async () => onlineManager.setOnline(false));

    await pressByRole('button', '찜하기');

    expect(screen.getByText(/오프라인이에요/)).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Subject');
  });
});
