import { onlineManager, useMutation } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { apiMock } from '../../test/apiMock';
import { renderElement } from '../../test/render';
import { KeyButton } from '../components/controls/KeyButton';
import { api } from './apiClient';

const CONFLICT = { error: { code: 'conflict', message: '이미 등록했어요.' } };

function SaveButton({ meta }) {
  const { mutate, status } = useMutation({ mutationFn: () => api.post('/keywords'), meta });
  return <KeyButton label={status} onPress={() => mutate()} />;
}

async function runFailingWrite(meta) {
  await renderElement(<SaveButton meta={meta} />);
  await userEvent.press(screen.getByRole('button'));
  await screen.findByRole('button', { name: 'error' });
}

describe('a mutation', () => {
  it("shows the server's message in a toast", async () => {
    apiMock.onPost('/keywords').reply(409, CONFLICT);

    await runFailingWrite();

    expect(screen.getByText('이미 등록했어요.')).toBeOnTheScreen();
  });

  it('leaves the message to a form that displays it inline', async () => {
    apiMock.onPost('/keywords').reply(409, CONFLICT);

    await runFailingWrite({ hasInlineError: true });

    expect(screen.queryByText('이미 등록했어요.')).toBeNull();
  });

  it('shows the offline toast while offline', async () => {
    onlineManager.setOnline(false);

    await runFailingWrite();

    expect(screen.getByText(/^오프라인이에요/)).toBeOnTheScreen();
  });

  it('is not sent later when the connection returns', async () => {
    onlineManager.setOnline(false);
    await runFailingWrite();

    await act(async () => onlineManager.setOnline(true));

    expect(apiMock.history.post).toEqual([]);
  });
});
