import { FetchError } from '../../core/http/fetchError.js';

/** Awaits a request that the caller can do without. A `FetchError` is logged and gives undefined. */
export async function ignoreFetchError({ logger }, request) {
  try {
    return await request;
  } catch (error) {
    if (!(error instanceof FetchError)) throw error;
    logger.info({ reason: error.message }, 'optional request failed');
    return undefined;
  }
}
