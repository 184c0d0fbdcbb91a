import { hoursToMilliseconds, subHours } from 'date-fns';
import { Op } from 'sequelize';

const MAX_AGE_WHEN_FIRST_SEEN_MS = hoursToMilliseconds(2);

// An edit can make a deal match for the first time, but only while the deal is recent.
const MAX_AGE_WHEN_EDITED_HOURS = 24;

/** Loads the deals that match `where` and may cause an alert, oldest first. */
export async function findAlertableDeals({ db, clock }, where, transaction) {
  const deals = await db.Deal.findAll({
    where: {
      ...where,
      status: 'active',
      isSilent: false,
      postedAt: { [Op.gte]: subHours(clock.now(), MAX_AGE_WHEN_EDITED_HOURS) },
    },
    order: ['sequence'],
    raw: true,
    transaction,
  });
  return deals.filter((deal) => deal.fetchedAt - deal.postedAt <= MAX_AGE_WHEN_FIRST_SEEN_MS);
}
