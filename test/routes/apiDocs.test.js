import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { listRoutes } from '../support/routes.js';
import { startTestServer } from '../support/testServer.js';

const DOCS_DIRECTORY = path.join(import.meta.dirname, '../../docs');

const readPage = filename =>
  readFileSync(path.join(DOCS_DIRECTORY, filename), 'utf8');

const listCodeSpans = text =>
  [...text.matchAll(/`([^`]+)`/g)].map(match => match[1]);

/** Expands a `| type | writes | actions |` row of api.md into route names. */
const listRecordRoutes = row => {
  const [, [typeName], methods, actions] = row.split('|').map(listCodeSpans);
  const listPath = `/api/${typeName}`;
  return [
    `GET ${listPath}`,
    `GET ${listPath}/:id`,
    ...methods.map(method =>
      method === 'POST' ? `POST ${listPath}` : `${method} ${listPath}/:id`,
    ),
    ...actions.map(action => `POST ${listPath}/:id/${action}`),
  ];
};

const listDocumentedRoutes = () => {
  const [recordSection] = readPage('api.md').match(
    /^### Record types$.*?^## /ms,
  );
  const pages = readdirSync(DOCS_DIRECTORY)
    .filter(filename => filename.endsWith('.md'))
    .map(readPage);
  return [
    ...recordSection.match(/^\| `.*/gm).flatMap(listRecordRoutes),
    ...pages
      .join('\n')
      .match(
        /(?<=`)(GET|POST|PUT|PATCH|DELETE) \/\w+(\/[a-z:][\w-]*)+(?=[?`])/g,
      ),
  ];
};

let server;
let registeredRoutes;
before(async () => {
  server = await startTestServer();
  registeredRoutes = listRoutes(server.app).map(route => route.name);
});
after(() => server.stop());

test('every registered route is documented', () => {
  const documentedRoutes = listDocumentedRoutes();
  assert.deepEqual(
    registeredRoutes.filter(name => !documentedRoutes.includes(name)),
    [],
  );
});

test('every documented route is registered', () => {
  assert.deepEqual(
    listDocumentedRoutes().filter(name => !registeredRoutes.includes(name)),
    [],
  );
});
