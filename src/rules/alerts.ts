/** The indexer refuses patterns that are much longer. */
export const LONGEST_ALERT_TEXT = 100;

/** The text to search for, which is none when nothing is typed. Undefined when it is too long. */
export function parseAlertText(typed: string): { text?: string } | undefined {
  const text = typed.trim();
  return Array.from(text).length > LONGEST_ALERT_TEXT
    ? undefined
    : { text: text || undefined };
}

/** The rule ID as alerts carry it, which is none when nothing is typed. Undefined when it is not one. */
export function parseRuleId(typed: string): { ruleId?: string } | undefined {
  // East Asian keyboards type full-width digits.
  const digits = typed.normalize('NFKC').trim();
  if (digits === '') {
    return { ruleId: undefined };
  }
  const ruleId = /^0*(\d{1,6})$/.exec(digits)?.[1];
  return ruleId ? { ruleId } : undefined;
}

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
