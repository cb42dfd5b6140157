import fc from 'fast-check';
import {
  afterPreference,
  afterPresence,
  afterPrompt,
  duringPrompt,
  isConcealed,
  LOCK_AT_LAUNCH,
  lockSwitch,
  unlockOptions,
} from '../../src/rules/lock';

const PRESENCES = ['active', 'inactive', 'background'];
const OUTCOMES = ['passed', 'failed', 'lockedOut'];

/** The lock of an unlocked app after these events. A number is that many seconds passing. */
function after(...events) {
  let now = 0;
  let lock = afterPrompt(afterPreference(LOCK_AT_LAUNCH, true), 'passed', now);
  for (const event of events) {
    if (typeof event === 'number') {
      now += event * 1000;
    } else if (event === 'prompt') {
      lock = duringPrompt(lock);
    } else {
      lock = (OUTCOMES.includes(event) ? afterPrompt : afterPresence)(
        lock,
        event,
        now,
      );
    }
  }
  return lock;
}

const eventsOf = (...words) =>
  fc.array(fc.oneof(fc.nat(200), fc.constantFrom(...words)), { maxLength: 12 });
const anything = eventsOf(...PRESENCES, ...OUTCOMES, 'prompt');

test.each([
  [false, ['background', 59.9, 'active']],
  [true, ['background', 60, 'active']],
  [false, ['background', 40, 'active', 'background', 40, 'active']],
  [true, ['background', 40, 'inactive', 'background', 40, 'active']],
  [false, ['prompt', 'inactive', 300, 'active', 'failed']],
  // Android's passcode screen, whose answer can come before or after the return.
  [false, ['prompt', 'background', 90, 'passed', 'active']],
  [false, ['prompt', 'background', 90, 'active', 'passed']],
  [true, ['prompt', 'background', 300, 'active']],
  [true, ['prompt', 'background', 300, 'failed', 'active']],
  [true, ['prompt', 'background', 'passed', 300, 'active']],
])('locked is %s after %j', (locked, events) => {
  expect(after(...events).locked).toBe(locked);
});

test('it starts locked only if it was on at launch, and never locks while off', () => {
  const off = afterPreference(LOCK_AT_LAUNCH, false);
  const away = afterPresence(off, 'background', 0);
  expect(afterPreference(LOCK_AT_LAUNCH, true).locked).toBe(true);
  expect(afterPreference(off, true).locked).toBe(false);
  expect(isConcealed(away)).toBe(false);
  expect(afterPresence(away, 'active', 1e9).locked).toBe(false);
});

test('after a minute away, nothing but a passed prompt shows the content', () => {
  const noPass = eventsOf(...PRESENCES, 'prompt', 'failed', 'lockedOut');
  fc.assert(
    fc.property(anything, noPass, (before, since) => {
      expect(isConcealed(after(...before, 'background'))).toBe(true);
      const events = [...before, 'background', 60, ...since];
      expect(isConcealed(after(...events))).toBe(true);
      expect(isConcealed(after(...events, 'passed', 'active'))).toBe(false);
    }),
    { seed: 9 },
  );
});

test('it prompts by itself on a return, but never because of its own prompt', () => {
  const locked = ['background', 60, 'active'];
  const due = (...events) => after(...locked, ...events).promptDue;
  expect(due()).toBe(true);
  expect(due('prompt', 'inactive', 'active', 'failed')).toBe(false);
  expect(due('prompt', 'background', 90, 'active', 'failed')).toBe(false);
  expect(due('prompt', 'background', 90, 'failed', 'active')).toBe(false);
  expect(due('prompt', 'failed', 'background', 'active')).toBe(true);
});

test('a prompt that never answers does not block the next', () => {
  expect(after('prompt', 'background', 'active').prompting).toBe(false);
});

const failed = times => Array(times).fill('failed');

test.each([
  ['ready', true, [], 'usual', true, false],
  ['ready', true, failed(2), 'missed', true, false],
  ['ready', true, failed(3), 'missed', true, true],
  ['ready', true, ['lockedOut', 'failed'], 'lockedOut', true, true],
  ['lockedOut', true, [], 'lockedOut', false, true],
  ['notEnrolled', true, [], 'removed', false, true],
  ['unsupported', true, [], 'removed', false, true],
  ['notEnrolled', false, [], 'noPasscode', false, false],
])(
  'biometrics %s, passcode %s, after %j is "%s"',
  (state, hasPasscode, misses, situation, biometrics, passcode) => {
    expect(unlockOptions({ biometrics: state, hasPasscode }, misses)).toEqual({
      situation,
      biometrics,
      passcode,
    });
  },
);

test.each([
  [false, 'ready', true, true],
  [false, 'notEnrolled', true, false],
  [false, 'lockedOut', true, false],
  [false, 'unsupported', true, undefined],
  [true, 'notEnrolled', true, true],
  [true, 'unsupported', true, true],
  [true, 'notEnrolled', false, false],
])(
  'a switch that is %s, with biometrics %s and passcode %s, is movable: %s',
  (on, biometrics, hasPasscode, movable) => {
    expect(lockSwitch(on, { biometrics, hasPasscode })?.movable).toBe(movable);
  },
);
