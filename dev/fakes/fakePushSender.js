/**
 * A `PushSender` that keeps every push in `pushes` as `{ token, platform, title, body, data }`,
 * where `data` is what the app receives. `onPush` is called with each one.
 */
export function createFakePushSender({ onPush } = {}) {
  const pushes = [];

  async function send({ token, platform }, { title, body, url }) {
    const push = { token, platform, title, body, data: { url } };
    pushes.push(push);
    onPush?.(push);
    return { outcome: 'sent' };
  }

  function reset() {
    pushes.length = 0;
  }

  return { pushes, send, reset, close: async () => {} };
}
