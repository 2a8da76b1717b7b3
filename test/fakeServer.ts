export const createErrorResponse = (status, code) =>
  Response.json({ code, message: code }, { status });

function matchesRoute(route, method, path) {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(`${method} ${path}`);
}

/**
 * `routes` maps "GET /children/{id}" to a JSON value, or to a function of the recorded request that
 * returns a JSON value or a Response. Tests may replace entries of `routes` at any time.
 */
export function createFakeServer(routes) {
  const requests = [];

  async function fetch(input, init) {
    const request = input instanceof Request ? input : new Request(input, init);
    const { pathname: path, searchParams } = new URL(request.url);
    const isJson = request.headers.get('content-type')?.includes('json');
    const body = isJson ? await request.json() : undefined;
    const record = { method: request.method, path, searchParams, headers: request.headers, body };
    requests.push(record);

    const route = Object.keys(routes).find((key) => matchesRoute(key, request.method, path));
    if (!route) return createErrorResponse(404, 'notFound');
    const result =
      typeof routes[route] === 'function' ? await routes[route](record) : routes[route];
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  }

  const listRequests = (route) =>
    requests.filter(({ method, path }) => matchesRoute(route, method, path));

  return { routes, fetch, listRequests };
}
