import { toKoreanDay } from '@salgak/common/koreanTime';
import { subMinutes } from 'date-fns';
import { SITES } from '../simulator/boards/sites.js';
import { CATALOG } from './catalog/index.js';
import { publishDiscountCodes } from './discountCodes.js';
import { getOfferPrice, listOffers, roundPrice } from './mallOffers.js';
import { composePost, generateDeal, pickBoard } from './posts.js';
import { createRandom } from './random.js';
import { composeTitle } from './titles.js';

const CHANGEABLE_POST_COUNT = 20;

/** Stocks the simulated sites. Each call of the returned function adds a moment of activity. */
export function createDemoActivity({ simulator, clock, random = createRandom() }) {
  const { boards, malls } = simulator;
  const offers = CATALOG.flatMap(listOffers);
  const publications = [];

  const getPriceToday = (offer) => getOfferPrice(offer, toKoreanDay(clock.now()));
  const pickPublication = () => random.pickItem(publications.slice(-CHANGEABLE_POST_COUNT));

  function publishDeal(board, fields) {
    const deal = generateDeal(random);
    const post = boards.addPost({ ...composePost(deal, board, random), ...fields });
    publications.push({ deal, post });
  }

  function lowerPrice({ deal, post }) {
    const amount = roundPrice(deal.amount * 0.97);
    boards.editPost(post, composeTitle({ ...deal, amount, board: post.board }, random));
  }

  offers.forEach((offer) =>
    malls.addItem({ ...offer, price: getPriceToday(offer), isListed: true }),
  );
  publishDiscountCodes(simulator, clock.now());
  for (const [board, { sections }] of Object.entries(SITES)) {
    for (const section of sections) {
      publishDeal(board, { section, postedAt: subMinutes(clock.now(), random.pickInteger(1, 20)) });
    }
  }

  return function advanceActivity() {
    const { post } = pickPublication();
    boards.editPost(post, { upvotes: post.upvotes + 1 });
    if (random.pickBoolean(0.5)) publishDeal(pickBoard(random));
    if (random.pickBoolean(0.08)) lowerPrice(pickPublication());
    if (random.pickBoolean(0.08)) boards.endPost(pickPublication().post);
    if (random.pickBoolean(0.01)) boards.deletePost(pickPublication().post);
    offers.forEach((offer) => malls.setPrice(offer.url, getPriceToday(offer)));
    Object.keys(SITES).forEach((board) => boards.fillEmptySections(board));
  };
}
