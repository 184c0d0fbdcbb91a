const API_RESOURCE_TYPES = ['xhr', 'fetch'];

function failApiRequest(route) {
  const isApiRequest = API_RESOURCE_TYPES.includes(route.request().resourceType());
  return isApiRequest ? route.abort('internetdisconnected') : route.fallback();
}

/** Fails every API call. The app's own files still load, as they do on a phone. */
export function goOffline(page) {
  return page.route('**', failApiRequest);
}

export function goOnline(page) {
  return page.unroute('**', failApiRequest);
}
