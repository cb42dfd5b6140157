import type { AlertCriteria } from '../types/alert';
import { tidyPasted } from '../utils/text';
import type { Capabilities } from './versions';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/** The rule ID as alerts carry it, which is none when nothing is typed. Undefined when it is not one. */
export function parseRuleId(
  typed: string,
  { numbered }: Capabilities,
): { ruleId?: string } | undefined {
  // East Asian keyboards type full-width digits.
  const text = tidyPasted(typed.normalize('NFKC'));
  const ruleId = numbered
    ? /^0*(\d{1,6})$/.exec(text)?.[1]
    : UUID.exec(text.toLowerCase())?.[0];
  return ruleId || text === '' ? { ruleId } : undefined;
}

/** A UUID's first block is enough to tell rules apart in a row or on a chip. */
export const shortRuleId = (ruleId: string): string =>
  UUID.test(ruleId) ? ruleId.slice(0, 8) : ruleId;

/** The filters that were saved for another generation of Wazuh, and cannot apply as they stand. */
export function outdatedFilters(
  { ruleId, hiddenRules = [], minLevel, maxLevel }: AlertCriteria,
  { numbered, bands }: Capabilities,
): ('rule' | 'level')[] {
  const otherRule = hiddenRules
    .concat(ruleId ?? [])
    .some(id => /^\d+$/.test(id) !== numbered);
  const insideBand =
    bands.every(band => band.minLevel !== (minLevel ?? 0)) ||
    bands.every(band => band.maxLevel !== maxLevel);
  return [
    ...(otherRule ? ['rule' as const] : []),
    ...(insideBand && !numbered ? ['level' as const] : []),
  ];
}

/** An address without the port, brackets or IPv6 prefix that Windows and cloud events give it. */
export const bareAddress = (value: string): string =>
  value
    .replace(/^\[(.+)\](:\d+)?$/, '$1')
    .replace(/^(?:::ffff:)?(\d+(?:\.\d+){3})(:\d+)?$/i, '$1');

export interface EventField {
  /** Like `data.win.system.channel`, or `items[2].name` inside a list of objects. */
  path: string;
  value: string;
}

const isBranch = (value: unknown): value is object =>
  typeof value === 'object' && value !== null;

/** Every value of an event, by path. A list of plain values is one field. */
export function eventFields(event: Record<string, unknown>): EventField[] {
  const fields: EventField[] = [];

  function visitMembers(branch: object, prefix: string) {
    for (const key of Object.keys(branch).sort()) {
      visit(branch[key as keyof object], prefix + key);
    }
  }

  function visit(value: unknown, path: string) {
    if (!isBranch(value)) {
      fields.push({ path, value: String(value) });
    } else if (Object.keys(value).length === 0) {
      fields.push({ path, value: JSON.stringify(value) });
    } else if (!Array.isArray(value)) {
      visitMembers(value, `${path}.`);
    } else if (value.some(isBranch)) {
      value.forEach((item, place) => visit(item, `${path}[${place}]`));
    } else {
      fields.push({ path, value: value.map(String).join(', ') });
    }
  }

  visitMembers(event, '');
  return fields;
}
