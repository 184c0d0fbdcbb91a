import { encodeDocument } from '../../dev/simulator/boards/rendering.js';
import { SITES } from '../../dev/simulator/boards/sites.js';

export const FETCHED_AT = new Date('2027-01-08T12:00:00+09:00');

export const SAMPLE_POST = {
  postId: '7001',
  title: '[옥션] 똠얌꿍 & 라면 (19,900원/무료)',
  postedAt: new Date('2027-01-08T11:37:25+09:00'),
  status: 'active',
  shopUrl: 'https://www.11st.co.kr/products/1234567?a=~~~&b=2',
  imageUrl: 'http://cdn.example/noodles.jpg',
  boardCategory: '식품',
  boardPrice: '19,900원',
  boardMall: '옥션',
  boardShipping: '2,500원',
  upvotes: 12,
  downvotes: 3,
  body: '첫째 줄\n둘째 줄',
  comments: ['탑승합니다', '1 < 2'],
};

function buildPost(board, fields) {
  return { ...SAMPLE_POST, section: SITES[board].sections[0], ...fields };
}

/** Renders a list with a row for each item of `fieldsList`, between notices and adverts. */
export function renderListPage(board, fieldsList = [{}], page = 1) {
  const posts = fieldsList.map((fields) => buildPost(board, fields));
  const content = SITES[board].renderList(posts, { now: FETCHED_AT, page });
  return { body: encodeDocument(SITES[board], content) };
}

export function renderPostPage(board, fields) {
  return { body: encodeDocument(SITES[board], SITES[board].renderPost(buildPost(board, fields))) };
}

export function buildPage(html, status = 200) {
  return { status, body: Buffer.from(html) };
}
