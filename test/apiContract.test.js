import fs from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

import { api } from '../src/api/api';
import { matchRoute } from './inMemoryServer';
import { defaultRoutes } from './routes/defaultRoutes';

const API_DIRECTORY = path.join(__dirname, '../src/api');
const { paths } = parse(
  fs.readFileSync(path.join(__dirname, '../server/openapi.yaml'), 'utf8'),
);
const OPENAPI_ROUTES = Object.entries(paths).flatMap(
  ([routePath, operations]) =>
    Object.keys(operations).map(
      method => `${method.toUpperCase()} ${routePath}`,
    ),
);

// Serves as any endpoint's argument: it and each of its properties read as "id" in a URL.
const ANY_ARGUMENT = new Proxy(
  {},
  {
    get: (target, key) =>
      key === Symbol.toPrimitive ? () => 'id' : ANY_ARGUMENT,
  },
);

// Importing a module injects its endpoints.
fs.readdirSync(API_DIRECTORY)
  .filter(fileName => fileName.endsWith('Api.js'))
  .forEach(fileName => require(path.join(API_DIRECTORY, fileName)));

function buildRequest(endpointName) {
  let request;
  api.enhanceEndpoints({
    endpoints: {
      [endpointName]: definition => {
        request = definition.query(ANY_ARGUMENT);
      },
    },
  });
  return request;
}

test.each(Object.keys(api.endpoints))(
  'the endpoint %s is in the OpenAPI file',
  endpointName => {
    const { method = 'GET', url } = buildRequest(endpointName);

    expect(
      OPENAPI_ROUTES.find(route => matchRoute(route, method, url)),
    ).toBeDefined();
  },
);

test('every in-memory route is in the OpenAPI file', () => {
  expect(
    Object.keys(defaultRoutes).filter(route => !OPENAPI_ROUTES.includes(route)),
  ).toEqual([]);
});
