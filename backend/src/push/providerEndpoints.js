const APNS_HOSTS = { production: 'api.push.apple.com', sandbox: 'api.sandbox.push.apple.com' };

/** Returns Apple's and Google's addresses, in the shape that `createPushSender` takes. */
export function getProviderEndpoints(config) {
  return {
    apns: { address: APNS_HOSTS[config.APNS_ENVIRONMENT], port: 443 },
    fcm: { origin: 'https://fcm.googleapis.com', tokenUrl: 'https://oauth2.googleapis.com/token' },
  };
}
