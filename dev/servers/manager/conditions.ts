import type { FleetAgent } from '../../environment/agent';
import { agentTable } from './agentTable';
import { nodeRefusal, Refusal } from './replies';
import { type Call, clockOf, type ManagerState } from './state';

type Test = (agent: FleetAgent) => boolean;

const CONDITION = /^([\w.]+)([!=<>~]+)(.+)$/;
const SECONDS: Record<string, number> = {
  '': 1,
  s: 1,
  m: 60,
  h: 3600,
  d: 86_400,
};

const OPERATORS: Record<
  string,
  (left: string | number, right: string | number) => boolean
> = {
  '=': (left, right) => left === right,
  '!=': (left, right) => left !== right,
  '<': (left, right) => left < right,
  '>': (left, right) => left > right,
};

const badForm = (text: string) =>
  nodeRefusal(400, 1407, `Query does not match expected format: ${text}`);

function conditionOf(text: string, state: ManagerState): Test {
  const [, field = '', operator = '', value = ''] = CONDITION.exec(text) ?? [];
  const holds = OPERATORS[operator];
  if (!field) {
    throw badForm(text);
  }
  if (operator === '~' || value.includes('+')) {
    throw new Refusal(501, `The stand-in cannot answer ${text}`);
  }
  if (!holds) {
    throw nodeRefusal(400, 1409, `Invalid query operator: ${operator}`);
  }
  const { fields, rank } = agentTable(state);
  if (!fields.includes(field)) {
    throw nodeRefusal(400, 1408, `Field does not exist: ${field}`);
  }
  /** As the database holds it: whole seconds on the manager's clock. Comparing a missing time gives false. */
  const secondsOf = (agent: FleetAgent) =>
    Math.floor((Number(rank!(agent, field)) + state.clockOffsetMs) / 1000);

  if (field === 'disconnection_time') {
    // The manager does not take this for a date, and SQLite puts any text after any number.
    const limit = /^\d+$/.test(value) ? Number(value) : Infinity;
    return agent => holds(secondsOf(agent) || 0, limit);
  }
  if (field === 'lastKeepAlive' || field === 'dateAdd') {
    const [, amount, unit = ''] = /^(\d+)([smhd]?)$/.exec(value) ?? [];
    if (amount) {
      const now = Math.floor(clockOf(state) / 1000);
      return agent =>
        holds(now - secondsOf(agent), Number(amount) * SECONDS[unit]!);
    }
    if (!/^\d{4}-\d\d-\d\d/.test(value)) {
      throw nodeRefusal(400, 1412, `Date filter not valid: ${value}`);
    }
    const limit = Date.parse(value) / 1000;
    return agent => holds(secondsOf(agent), limit);
  }
  const read = /^\d+$/.test(value) ? Number : String;
  return agent => holds(read(rank!(agent, field)), read(value));
}

/** The `q` parameter: `;` is "and", `,` is "or" and binds less tightly, and brackets group. */
export function agentCondition({ query, state }: Call): Test {
  const q = query.get('q');
  const tokens = q?.match(/[();,]|[^();,]+/g) ?? [];

  function joined(separator: string, part: () => Test): Test[] {
    const parts = [part()];
    while (tokens[0] === separator) {
      tokens.shift();
      parts.push(part());
    }
    return parts;
  }

  function alternatives(): Test {
    const choices = joined(',', () => {
      const parts = joined(';', single);
      return agent => parts.every(test => test(agent));
    });
    return agent => choices.some(test => test(agent));
  }

  function single(): Test {
    const token = tokens.shift() ?? '';
    if (token !== '(') {
      return conditionOf(token, state);
    }
    const inner = alternatives();
    if (tokens.shift() !== ')') {
      throw badForm(q ?? '');
    }
    return inner;
  }

  return q ? alternatives() : () => true;
}
