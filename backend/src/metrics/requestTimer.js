/** Creates the middleware that times requests. Labels hold a route's pattern, never its path. */
export function createRequestTimer({ metrics }) {
  return (request, response, next) => {
    const stopTimer = metrics.requestDuration.startTimer();
    response.once('finish', () => {
      const route = request.route ? String(request.route.path) : 'unmatched';
      stopTimer({ method: request.method, route, status: response.statusCode });
    });
    next();
  };
}
