const API_RESOURCE_TYPES = ['xhr', 'fetch'];

/** Passes every API call to `handleRoute`. The app's own files still load, as they do on a phone. */
export function interceptApiRequests(page, handleRoute) {
  return page.route('**', (route) => {
    const isApiRequest = API_RESOURCE_TYPES.includes(route.request().resourceType());
    return isApiRequest ? handleRoute(route) : route.fallback();
  });
}

export function goOffline(page) {
  return interceptApiRequests(page, (route) => route.abort('internetdisconnected'));
}

export function goOnline(page) {
  return page.unroute('**');
}
