import { AxiosError, AxiosHeaders } from 'axios';

import { defaultRoutes } from './routes/defaultRoutes';

let routes;
let failures;
let requests;

/** Returns the path parameters of `path` if it matches the OpenAPI `route`, or else null. */
export function matchRoute(route, method, path) {
  const pattern = new RegExp(
    `^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
  );
  const match = `${method.toUpperCase()} ${path}`.match(pattern);
  return match && { ...match.groups };
}

function findRoute(method, path) {
  const literalRoute = `${method.toUpperCase()} ${path}`;
  const route =
    literalRoute in routes
      ? literalRoute
      : Object.keys(routes).find(candidate =>
          matchRoute(candidate, method, path),
        );
  if (!route) {
    throw new Error(`test/routes has no route for ${literalRoute}.`);
  }
  return route;
}

function assertRouteExists(route) {
  if (!(route in defaultRoutes)) {
    throw new Error(`"${route}" is not a key in test/routes.`);
  }
}

/** Serves fixtures to the app's real axios client. It implements no business rule. */
export const inMemoryServer = {
  reset() {
    routes = { ...defaultRoutes };
    failures = {};
    requests = [];
  },

  /** `response` is a body, or `({ body, params, pathParams }) => body`, which may be async. */
  setResponse(route, response) {
    assertRouteExists(route);
    routes[route] = response;
  },

  /**
   * Fails one request with `{ status, code, fields, headers }`, or by default with a network error.
   * A promise of `failure` delays the response.
   */
  failNextRequest(route, failure = {}) {
    assertRouteExists(route);
    failures[route] = [...(failures[route] ?? []), failure];
  },

  getRequests(route) {
    assertRouteExists(route);
    return requests.filter(request => request.route === route);
  },

  /** The axios adapter. */
  async handleRequest(config) {
    const route = findRoute(config.method, config.url);
    const request = {
      route,
      headers: { ...config.headers },
      params: config.params ?? {},
      pathParams: matchRoute(route, config.method, config.url),
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);

    const failure = failures[route]?.shift();
    if (failure) {
      const { status, headers, ...data } = await failure;
      const response = status && {
        status,
        data,
        headers: new AxiosHeaders(headers),
        config,
      };
      throw new AxiosError(
        `${route} failed.`,
        undefined,
        config,
        null,
        response,
      );
    }
    const handler = routes[route];
    const body =
      typeof handler === 'function' ? await handler(request) : handler;
    return {
      status: 200,
      data: JSON.stringify(body ?? null),
      headers: {},
      config,
    };
  },
};
