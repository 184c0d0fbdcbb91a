import { screen, userEvent } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { buildDeal } from '../../../test/deals';
import { itOnAndroid, pressHardwareBack } from '../../../test/hardwareBack';
import { fillField, pressByRole } from '../../../test/interactions';
import { renderElement } from '../../../test/render';
import { storeSession } from '../../../test/session';
import { DealFooter } from '../../screens/dealDetail/DealFooter';
import { CommentSection } from './CommentSection';

const COMMENTS_PATH = '/deals/deal-1/comments';

const COMMENT = {
  id: 'comment-1',
  status: 'visible',
  body: '지난달보다 싸네요',
  author: { id: 'user-1', nickname: '알뜰한수달' },
  isMine: true,
  createdAt: '2026-03-02T03:00:00.000Z',
  editedAt: null,
};

async function typeComment(body) {
  await pressByRole('button', '댓글 쓰기');
  await fillField('댓글 내용', body);
}

describe('CommentSection', () => {
  beforeEach(async () => {
    apiMock.onGet(COMMENTS_PATH).reply(200, { items: [COMMENT], nextCursor: null, total: 1 });
    await storeSession();
    await renderElement(
      <>
        <CommentSection dealId="deal-1" />
        <DealFooter deal={buildDeal()} />
      </>,
    );
    await screen.findByText(COMMENT.body);
  });

  it('counts a posted comment, and starts the next one empty', async () => {
    apiMock.onPost(COMMENTS_PATH).reply(201, { ...COMMENT, id: 'comment-2', body: '샀어요' });
    await typeComment('샀어요');

    await pressByRole('button', '등록');

    expect(await screen.findByRole('heading', { name: '댓글 2' })).toBeOnTheScreen();
    await pressByRole('button', '댓글 쓰기');
    expect(screen.getByLabelText('댓글 내용')).toHaveDisplayValue('');
  });

  it('keeps the text of a failed post', async () => {
    apiMock.onPost(COMMENTS_PATH).reply(500);
    await typeComment('샀어요');

    await pressByRole('button', '등록');

    expect(await screen.findByText(/일시적인 문제가 생겼어요/)).toBeOnTheScreen();
    expect(screen.getByLabelText('댓글 내용')).toHaveDisplayValue('샀어요');
  });

  it('restores unsent text when the editor reopens', async () => {
    await typeComment('쓰다 만 글');

    await pressByRole('button', '닫기');
    await pressByRole('button', '댓글 쓰기');

    expect(screen.getByLabelText('댓글 내용')).toHaveDisplayValue('쓰다 만 글');
  });

  it('refuses more than 500 characters without a request', async () => {
    await typeComment('가'.repeat(501));

    await pressByRole('button', '등록');

    expect(await screen.findByText('댓글은 500자까지 쓸 수 있어요.')).toBeOnTheScreen();
    expect(apiMock.history.post).toEqual([]);
  });

  it('stops counting a deleted comment', async () => {
    const placeholder = { ...COMMENT, status: 'deleted', body: '삭제된 댓글', author: null };
    apiMock.onDelete('/comments/comment-1').reply(200, placeholder);

    await pressByRole('button', '댓글 삭제');
    await userEvent.press(screen.getByLabelText('삭제'));

    expect(await screen.findByText('삭제된 댓글')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '댓글' })).toBeOnTheScreen();
  });

  itOnAndroid('closes the editor on the back button', async () => {
    await typeComment('쓰다 만 글');

    await pressHardwareBack();

    expect(screen.queryByLabelText('댓글 내용')).toBeNull();
  });
});
