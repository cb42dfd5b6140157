import fc from 'fast-check';
import {
  eventFields,
  outdatedFilters,
  parseRuleId,
} from '../../src/rules/alerts';
import { capabilitiesOf } from '../../src/rules/versions';
import { admitsRows, allAmong } from '../../src/rules/vulnerabilities';
import { excerpt } from '../../src/utils/text';

const SEEDED = { seed: 5 };

describe('alert filters', () => {
  test.each(['5710', ' 5710\n', '005710', '５７１０'])(
    '%j is rule 5710',
    typed =>
      expect(parseRuleId(typed, capabilitiesOf())).toEqual({ ruleId: '5710' }),
  );

  test.each(['57 10', '5710,5711', '-1', '1e3', '57*', '1234567'])(
    '%j is no rule ID',
    typed => expect(parseRuleId(typed, capabilitiesOf())).toBeUndefined(),
  );

  test('blank input turns a filter off', () => {
    expect(parseRuleId('  ', capabilitiesOf())).toStrictEqual({
      ruleId: undefined,
    });
  });

  test('on Wazuh 5 a rule ID is a UUID', () => {
    const ruleId = '8784f095-729a-5912-9315-000000000001';
    expect(
      parseRuleId(` ${ruleId.toUpperCase()}\u200b`, capabilitiesOf('5.0.0')),
    ).toEqual({ ruleId });
    expect(parseRuleId('5710', capabilitiesOf('5.0.0'))).toBeUndefined();
  });
});

describe('an event’s fields', () => {
  test('are sorted paths, with empty and false values kept', () => {
    const fields = eventFields({
      rule: { mail: false, groups: ['sshd', 'pam'], firedtimes: 0 },
      data: { items: [{ name: 'a' }, 7], none: null, list: [], bag: {} },
      location: '',
    });

    expect(fields.map(({ path, value }) => `${path}=${value}`)).toEqual([
      'data.bag={}',
      'data.items[0].name=a',
      'data.items[1]=7',
      'data.list=[]',
      'data.none=null',
      'location=',
      'rule.firedtimes=0',
      'rule.groups=sshd, pam',
      'rule.mail=false',
    ]);
  });

  test('hold every value of any event', () => {
    const leaves = value =>
      typeof value === 'object' && value !== null
        ? Object.values(value).flatMap(leaves)
        : [String(value)];

    fc.assert(
      fc.property(fc.dictionary(fc.string(), fc.jsonValue()), event => {
        const shown = eventFields(event)
          .map(({ value }) => value)
          .join('\n');
        expect(leaves(event).filter(leaf => !shown.includes(leaf))).toEqual([]);
      }),
      SEEDED,
    );
  });
});

test('an excerpt is a well-formed start of its text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.nat(12), (text, length) => {
      const cut = excerpt(text, length);
      expect(cut.isWellFormed()).toBe(true);
      expect(cut.length).toBeLessThanOrEqual(length + 1);
      expect(text.startsWith(cut.replace(/…$/, ''))).toBe(true);
    }),
    SEEDED,
  );
});

test('a list filtered by review is searched again exactly when it could gain a row', () => {
  const groups = [
    { name: 'a@1' },
    { name: 'a', version: '1' },
    { name: 'a', version: '1@' },
    { name: 'b', version: '1' },
  ];

  fc.assert(
    fc.property(
      fc.constantFrom('reviewed', 'unreviewed'),
      fc.subarray(groups),
      fc.subarray(groups),
      (review, before, now) => {
        const listed = (marks, group) =>
          marks.includes(group) === (review === 'reviewed');

        expect(admitsRows(review, before, now)).toBe(
          groups.some(group => listed(now, group) && !listed(before, group)),
        );
        expect(allAmong(now)(before)).toBe(
          before.every(group => now.includes(group)),
        );
      },
    ),
    SEEDED,
  );
});

test('a rule that was hidden on Wazuh 4 cannot apply on Wazuh 5', () => {
  const view = { hiddenRules: ['5710'] };
  expect(outdatedFilters(view, capabilitiesOf('4.14.7'))).toEqual([]);
  expect(outdatedFilters(view, capabilitiesOf('5.0.0'))).toEqual(['rule']);
});
