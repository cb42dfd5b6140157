import { readPreferences } from '../../src/services/storage/preferences';
import { startRuntime } from '../support/harness';

const failing = promise => promise.catch(error => error.failure);

test('a bug inside a database callback is logged, and is not called a storage fault', async () => {
  const { runtime, controls } = await startRuntime();
  const failure = await failing(
    runtime.database.write([], async function readsTooFar() {
      throw new TypeError(
        'host db-secret\n    at a line that looks like a frame',
      );
    }),
  );

  expect(failure.kind).toBe('unexpected');
  expect(controls.observed().errorLog).toEqual([failure.trace]);
  expect(failure.trace).toMatch(/^TypeError\n\s+at .*errors\.test/);
  expect(failure.trace).not.toMatch(/secret|looks like/);
});

test.each([
  ['SELECT secret FROM lost_table', 'storage'],
  [`INSERT INTO saved_views (id) VALUES ('secret')`, 'unexpected'],
])('%s is a failure of kind %s', async (statement, kind) => {
  const { runtime } = await startRuntime();
  const failure = await failing(
    runtime.database.write([], db => db.run(statement)),
  );

  expect(failure.kind).toBe(kind);
  expect(JSON.stringify(failure)).not.toMatch(/secret/);
});

test('a damaged JSON column is a storage fault', async () => {
  const { runtime, controls } = await startRuntime();
  await controls.sql(`UPDATE preferences SET host_sort = '{"fie'`);
  expect(await failing(runtime.database.read(readPreferences))).toMatchObject({
    kind: 'storage',
  });
});

test('a bug in work that talks to a server is logged once', async () => {
  const { runtime, controls } = await startRuntime();
  const { run } = runtime.requestScope;
  const failure = await failing(
    run(() => run(async () => JSON.parse('{secret'))),
  );

  expect(failure.kind).toBe('unexpected');
  expect(controls.observed().errorLog).toEqual([
    expect.stringMatching(/^SyntaxError\n/),
  ]);
});
