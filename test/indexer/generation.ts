import {
  asFinding,
  asVulnerability5,
  ruleUuid,
} from '../../dev/environment/wazuh5';

/** The indexer suite runs once for each generation of Wazuh, as two jest projects. */
export const GENERATION = global.WAZUH_GENERATION ?? 4;

export const ON_5 = GENERATION === 5;

export const testOn = generation =>
  generation === GENERATION ? test : () => {};

/** A rule's id on this generation. */
export const rule = ruleId => (ON_5 ? ruleUuid(ruleId) : ruleId);

/** An alert or a vulnerability as this generation stores it. */
export function stored(document) {
  const convert = document._source.rule ? asFinding : asVulnerability5;
  return ON_5 ? convert(document) : document;
}
