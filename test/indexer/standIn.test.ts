import { seedAlerts } from '../../dev/environment/alerts';
import { seedVulnerabilities } from '../../dev/environment/findings';
import { LOGINS } from '../../dev/logins';
import { createIndexerStandIn } from '../../dev/servers/indexer';
import { basicAuth } from '../../src/services/wazuh/http/basicAuth';

const statusOf = (body, changes) =>
  createIndexerStandIn().handle({
    method: 'POST',
    path: '/wazuh-alerts-*/_search',
    query: new URLSearchParams(),
    headers: {
      authorization: basicAuth(LOGINS.indexer.readonly, 'utf8'),
      'content-type': 'application/json',
    },
    body: JSON.stringify({ size: 0, track_total_hits: false, ...body }),
    ...changes,
  }).status;

test('the stand-in indexer answers a form that the app sends', () => {
  expect(statusOf({ query: { term: { 'rule.id': '1' } } })).toBe(200);
});

test.each([
  ['an offset', { from: 50 }],
  ['a query string', { query: { query_string: { query: 'a' } } }],
  [
    'an unescaped pattern',
    { query: { regexp: { 'rule.description': '.*a+.*' } } },
  ],
  ['a scroll', {}, { query: new URLSearchParams('scroll=1m') }],
  ['a write', {}, { method: 'DELETE', path: '/wazuh-alerts-*' }],
])('the stand-in indexer refuses %s', (_name, body, changes = {}) => {
  expect(statusOf(body, changes)).toBe(400);
});

test.each([
  ['alerts', seedAlerts],
  ['findings', seedVulnerabilities],
])('a seed always gives the same %s, each with its own id', (_name, seed) => {
  const options = {
    seed: 3,
    count: 400,
    now: 1e12,
    hosts: [{ id: '001', name: 'web-1' }],
  };
  const documents = seed(options);

  expect(new Set(documents.map(({ _id }) => _id)).size).toBe(400);
  expect(seed(options)).toEqual(documents);
});
