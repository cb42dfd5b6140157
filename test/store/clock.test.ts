import fc from 'fast-check';
import { runClock } from '../../src/store/clockSlice';
import { createServerClock } from '../../src/utils/clock';
import { watched } from '../../src/utils/watched';

const MINUTE = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the clock ticks each minute in the foreground and at once on return', () => {
  const presence = watched('active');
  const start = Date.now();
  const ticks = [];
  const stop = runClock(presence, time => ticks.push((time - start) / MINUTE));

  jest.advanceTimersByTime(2.5 * MINUTE);
  presence.set('background');
  jest.advanceTimersByTime(600 * MINUTE);
  presence.set('active');
  jest.advanceTimersByTime(MINUTE);
  stop();
  jest.advanceTimersByTime(5 * MINUTE);

  expect(ticks).toEqual([0, 1, 2, 602.5, 603.5]);
});

test('the server’s time is known to within the quickest reply, and a right clock is never moved', () => {
  const delays = fc.tuple(fc.nat(20_000), fc.nat(20_000));
  const leads = fc.oneof(fc.constant(0), fc.integer({ min: -4e9, max: 4e9 }));

  fc.assert(
    fc.property(leads, fc.array(delays, { minLength: 1 }), (lead, replies) => {
      const clock = createServerClock();
      for (const [there, back] of replies) {
        const sentAt = Date.now();
        jest.advanceTimersByTime(there + back);
        clock.observe(new Date(sentAt + there + lead).toUTCString(), sentAt);
      }
      const quickest = Math.min(
        ...replies.map(([there, back]) => there + back),
      );
      const error = Math.abs(clock.now() - Date.now() - lead);
      expect(error).toBeLessThanOrEqual(lead === 0 ? 0 : quickest + 2000);
    }),
    { seed: 10 },
  );
});

test('a reply without a date leaves the server’s time unknown', () => {
  const clock = createServerClock();
  clock.observe(undefined, Date.now());
  expect([clock.lead.current(), clock.now()]).toEqual([undefined, Date.now()]);
});
