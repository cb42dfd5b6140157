import { MANAGER_NAME } from '../../environment/agent';
import {
  asFinding,
  asVulnerability5,
  FINDING_STREAMS,
} from '../../environment/wazuh5';
import {
  type IndexedDocument,
  INVENTORY_INDICES,
  publicName,
} from '../../opensearch/mapping';
import { wildcardPattern } from './fields';
import type { IndexerState } from './index';
import { Refusal } from './refusal';

/** The indices that exist even while they are empty. */
const STANDING = {
  4: {
    alerts: ['wazuh-alerts-4.x-2020.01.01'],
    vulnerabilities: [`wazuh-states-vulnerabilities-${MANAGER_NAME}`],
    others: [],
  },
  5: {
    alerts: FINDING_STREAMS.map(stream => `.ds-${stream}-000001`),
    vulnerabilities: ['wazuh-states-vulnerabilities'],
    others: INVENTORY_INDICES,
  },
};

export const standingIndices = (generation: 4 | 5): string[] =>
  Object.values(STANDING[generation]).flat();

const converted = new WeakMap<object, IndexedDocument>();

function contentsOf({
  generation,
  alerts,
  findings,
  documents,
  missingIndex,
  broken,
}: IndexerState) {
  const served = <Given extends IndexedDocument>(
    given: Given[],
    convert: (document: Given) => IndexedDocument,
  ) =>
    generation === 4
      ? given
      : given.map(
          document =>
            converted.get(document) ??
            converted.set(document, convert(document)).get(document)!,
        );
  const standing = STANDING[generation];

  return [
    { names: [...standing.others, ...Object.keys(broken)], documents },
    ...(missingIndex.alerts
      ? []
      : [{ names: standing.alerts, documents: served(alerts, asFinding) }]),
    ...(missingIndex.vulnerabilities
      ? []
      : [
          {
            names: standing.vulnerabilities,
            documents: served(findings, asVulnerability5),
          },
        ]),
  ];
}

/** The indices that a target names, with their documents. `site-b:name` is an index of a remote cluster. */
export function resolve(
  target: string,
  wildcards: string[],
  state: IndexerState,
) {
  const contents = contentsOf(state);
  const existing = new Set(contents.flatMap(({ names }) => names));
  contents.forEach(({ documents }) =>
    documents.forEach(({ _index }) => existing.add(_index)),
  );

  const indices = new Set<string>();
  for (const item of target.split(',')) {
    const name = item.replace(/^-/, '');
    const pattern = wildcardPattern(name);
    const found = [...existing].filter(
      index => pattern.test(index) || pattern.test(publicName(index)),
    );
    if (!name.includes('*') && found.length === 0) {
      throw new Refusal(404, {
        type: 'index_not_found_exception',
        reason: `no such index [${name}]`,
      });
    }
    for (const index of found) {
      if (name !== item) {
        indices.delete(index);
      } else if (
        !name.includes('*') ||
        wildcards.includes(state.broken[index] === 'closed' ? 'closed' : 'open')
      ) {
        indices.add(index);
      }
    }
  }
  return {
    indices: [...indices],
    documents: ([] as IndexedDocument[]).concat(
      ...contents.map(({ documents }) =>
        documents.filter(({ _index }) => indices.has(_index)),
      ),
    ),
  };
}
