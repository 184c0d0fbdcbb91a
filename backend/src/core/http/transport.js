import { fetch } from 'undici';
import { FetchError } from './fetchError.js';

function toFetchError(error, url) {
  const cause = error instanceof FetchError ? error : (error.cause ?? error);
  if (cause instanceof FetchError) return cause;
  return new FetchError('network', `${url.host}: ${cause.code ?? cause.message}`, { cause });
}

// undici decompresses on demand, so counting chunks here also bounds a decompression bomb.
async function* streamBody(response, { url, maxBytes }) {
  let byteCount = 0;
  try {
    for await (const chunk of response.body ?? []) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) {
        throw new FetchError('too_large', `${url.host} sent more than maxBytes=${maxBytes}`);
      }
      yield Buffer.from(chunk);
    }
  } catch (error) {
    throw toFetchError(error, url);
  }
}

function adaptResponse(response, request) {
  const headers = Object.fromEntries(response.headers);
  return {
    status: response.status,
    url: request.url.href,
    headers,
    charset: headers['content-type']?.match(/charset="?([\w-]+)/i)?.[1],
    body: streamBody(response, request),
  };
}

/** Creates a transport: one GET a call, through an undici `dispatcher`, following no redirect. */
export function createTransport(dispatcher) {
  /**
   * Sends `request` and resolves with the result of `consume(response)`. `response.body` is an
   * async iterable of decoded chunks, valid until then. `timeoutMs` covers the whole exchange.
   *
   * @param {{ url: URL, headers: object, timeoutMs: number, maxBytes: number }} request
   */
  async function send(request, consume) {
    const { url, headers, timeoutMs } = request;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      controller.abort(new FetchError('timeout', `${url.host} exceeded timeoutMs=${timeoutMs}`));
    }, timeoutMs);

    try {
      const options = { dispatcher, headers, redirect: 'manual', signal: controller.signal };
      const response = await fetch(url, options).catch((error) => {
        throw toFetchError(error, url);
      });
      return await consume(adaptResponse(response, request));
    } finally {
      clearTimeout(timer);
      // Releases the connection if `consume` did not read the body to its end.
      controller.abort();
    }
  }

  return { send, close: () => dispatcher.destroy() };
}
