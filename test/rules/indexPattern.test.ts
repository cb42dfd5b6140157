import fc from 'fast-check';
import {
  indexPatternProblem,
  tidyIndexPattern,
} from '../../src/rules/connection/indexPattern';
import { isAllowed } from '../../src/services/wazuh/http/allowList';

const allowed = pattern => isAllowed('indexer', 'POST', `/${pattern}/_search`);

test.each([
  [' Wazuh-Alerts-* ', 'wazuh-alerts-*'],
  [
    'Site_B : wazuh-alerts-*,\u00a0-wazuh-alerts-old*,',
    'Site_B:wazuh-alerts-*,-wazuh-alerts-old*',
  ],
  ['\u200b*:wazuh-findings-v5*', '*:wazuh-findings-v5*'],
])('%j is read as %s', (typed, pattern) => {
  expect([
    indexPatternProblem(typed),
    tidyIndexPattern(typed),
    allowed(pattern),
  ]).toEqual([undefined, pattern, true]);
});

test.each([
  '..',
  '_all',
  'a/_delete_by_query?x=',
  'a%2Fb',
  'a b',
  'a#',
  '<a-{now}>',
  '-a',
])('%j is refused', typed => {
  expect(indexPatternProblem(typed)).toBe('patternInvalid');
});

test('whatever the allow-list admits is one segment before _search', () => {
  const texts = fc.string({
    unit: fc.constantFrom(...'aa*.-,:_/%?#\\ '),
    maxLength: 8,
  });
  fc.assert(
    fc.property(texts.filter(allowed), pattern => {
      const { pathname } = new URL(
        `https://indexer.example/${pattern}/_search`,
      );
      expect(pathname.split('/')).toEqual(['', pattern, '_search']);
    }),
    { seed: 11, numRuns: 300 },
  );
});
