import { ON_5, rule, stored } from './generation';

// What the client should say, worked out from the documents with none of its code.

const SEVERITIES = ['Critical', 'High', 'Medium', 'Low', 'Unrated'];

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = JSON.stringify(keyOf(item));
    groups
      .set(key, groups.get(key) ?? [])
      .get(key)
      .push(item);
  }
  return [...groups.values()];
}

export const distinct = (items, keyOf) =>
  groupBy(items, keyOf).map(([first]) => keyOf(first));

export const countBy = (items, keyOf) =>
  Object.fromEntries(
    groupBy(items, keyOf).map(group => [keyOf(group[0]), group.length]),
  );

/** Ascending by the first of the values that differs. */
export const sortBy = (items, valuesOf) =>
  items
    .map(item => ({ item, values: valuesOf(item) }))
    .sort((a, b) => {
      const place = a.values.findIndex((value, at) => value !== b.values[at]);
      return place < 0 ? 0 : a.values[place] < b.values[place] ? -1 : 1;
    })
    .map(({ item }) => item);

export function alertRow(document) {
  const {
    timestamp,
    rule: { id, level = 0, description },
    agent,
  } = document._source;
  return {
    docId: document._id,
    index: stored(document)._index,
    timestamp: Date.parse(timestamp),
    ruleId: rule(id),
    level: ON_5 ? undefined : level,
    band: Object.keys(BAND_LEVELS).find(
      band => level >= BAND_LEVELS[band].minLevel,
    ),
    description,
    agentId: agent?.id,
    agentName: agent?.name,
  };
}

/** Without a number, an alert is within a bound if any level of its band is. */
export const alertRows = (documents, filter) =>
  documents
    .map(alertRow)
    .filter(
      row =>
        row.timestamp >= filter.window.from &&
        row.timestamp <= filter.window.to &&
        (row.level ?? BAND_LEVELS[row.band].maxLevel ?? 99) >=
          (filter.minLevel ?? 0) &&
        (row.level ?? BAND_LEVELS[row.band].minLevel) <=
          (filter.maxLevel ?? 99) &&
        row.agentId === (filter.agentId ?? row.agentId) &&
        row.ruleId === (filter.ruleId?.trim() ?? row.ruleId),
    );

export const findingRow = ({
  _source: { agent, package: key, vulnerability },
}) => ({
  key: { name: key.name, version: key.version },
  host: { id: agent.id, name: agent.name },
  cveId: vulnerability.id,
  severity: SEVERITIES.includes(vulnerability.severity)
    ? vulnerability.severity
    : 'Unrated',
  score: vulnerability.score?.base ?? -1,
  detectedAt: Date.parse(vulnerability.detected_at),
});

export const nameOf = ({ name, version = '' }) => [name, version];

const highestSeverity = findings =>
  SEVERITIES.find(one => findings.some(({ severity }) => severity === one));

const hostCount = findings => distinct(findings, ({ host }) => host.id).length;

export function cveOf(findings) {
  const score = Math.max(...findings.map(finding => finding.score));
  return {
    cveId: findings[0].cveId,
    severity: highestSeverity(findings),
    score: score < 0 ? undefined : score,
  };
}

export const packageGroups = findings =>
  groupBy(findings, ({ key }) => key).map(group => ({
    by: 'package',
    key: group[0].key,
    severity: highestSeverity(group),
    cveCount: distinct(group, ({ cveId }) => cveId).length,
    hostCount: hostCount(group),
  }));

export function cveGroups(findings) {
  return groupBy(findings, ({ cveId }) => cveId).map(group => ({
    by: 'cve',
    ...cveOf(group),
    packages: sortBy(
      distinct(group, ({ key }) => key),
      nameOf,
    ),
    hostCount: hostCount(group),
  }));
}

export function vulnRows(findings, filter) {
  const { by, severity, agentId, sort, review, reviewed = [] } = filter;
  const chosen = findings.filter(
    finding =>
      finding.severity === (severity ?? finding.severity) &&
      finding.host.id === (agentId ?? finding.host.id) &&
      finding.host.name === (filter.agentName ?? finding.host.name) &&
      (finding.cveId === filter.text ||
        finding.key.name
          .toLowerCase()
          .includes(filter.text?.toLowerCase() ?? '')),
  );
  const marked = new Set(reviewed.map(key => JSON.stringify(nameOf(key))));
  const isReviewed = row =>
    (row.packages ?? [row.key]).every(key =>
      marked.has(JSON.stringify(nameOf(key))),
    );
  const groups = by === 'cve' ? cveGroups(chosen) : packageGroups(chosen);
  const byName = sortBy(
    groups.filter(
      row => !review || isReviewed(row) === (review === 'reviewed'),
    ),
    row => (row.key ? nameOf(row.key) : [row.cveId]),
  );

  if (sort.field === 'name') {
    return sort.dir === 'asc' ? byName : byName.reverse();
  }
  const sign = sort.dir === 'desc' ? 1 : -1;
  return sortBy(byName, row => [sign * SEVERITIES.indexOf(row.severity)]);
}

export const BAND_LEVELS = {
  Critical: { minLevel: 15 },
  High: { minLevel: 12, maxLevel: 14 },
  Medium: { minLevel: 7, maxLevel: 11 },
  Low: { minLevel: ON_5 ? 4 : 0, maxLevel: 6 },
  ...(ON_5 && { Informational: { minLevel: 0, maxLevel: 3 } }),
};

export const perBand = ({ bands }) =>
  Object.fromEntries(bands.map(({ band, count }) => [band, count]));
