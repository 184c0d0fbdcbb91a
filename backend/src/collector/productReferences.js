import { moveWatches } from '../alerts/watches/watches.js';
import { moveObservedItems } from '../observations/observedItems.js';
import { moveObservations } from '../prices/moveObservations.js';
import { moveWishes } from '../wishes/moveWishes.js';

/** One function per subject that stores product ids which `refreshProducts` does not rebuild. */
const MOVE_FUNCTIONS = [moveObservedItems, moveObservations, moveWatches, moveWishes];

/** Points every row that references the source product at the target product. */
export async function moveProductReferences(context, { sourceId, targetId }, transaction) {
  for (const moveRows of MOVE_FUNCTIONS) {
    await moveRows(context, { sourceId, targetId }, transaction);
  }
}
