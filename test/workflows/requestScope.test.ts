import { createRequestScope } from '../../src/services/wazuh/requestScope';

const CANCELLED = { failure: { kind: 'cancelled' } };

/** Starts work that ends only when it is told to. */
function begin(requestScope, outer?) {
  const job = {};
  job.result = requestScope.run(signal => {
    job.signal = signal;
    return new Promise(resolve => (job.finish = resolve));
  }, outer);
  return job;
}

test('closing cancels running work and discards its late result', async () => {
  const requestScope = createRequestScope({ logError: jest.fn() });
  const job = begin(requestScope);
  const reopen = requestScope.close();
  expect(job.signal.aborted).toBe(true);

  reopen();
  job.finish('late');
  await expect(job.result).rejects.toMatchObject(CANCELLED);
});

test('nothing starts until everyone who closed the request scope has reopened it', async () => {
  const requestScope = createRequestScope({ logError: jest.fn() });
  const work = jest.fn(async () => 'done');
  const [first, second] = [requestScope.close(), requestScope.close()];
  first();
  first();
  await expect(requestScope.run(work)).rejects.toMatchObject(CANCELLED);
  expect(work).not.toHaveBeenCalled();

  second();
  await expect(requestScope.run(work)).resolves.toBe('done');
});

test('a caller’s signal cancels its own work and no other', async () => {
  const requestScope = createRequestScope({ logError: jest.fn() });
  const caller = new AbortController();
  const [own, other] = [
    begin(requestScope, caller.signal),
    begin(requestScope),
  ];
  caller.abort();
  expect([own.signal.aborted, other.signal.aborted]).toEqual([true, false]);

  other.finish('done');
  await expect(own.result).rejects.toMatchObject(CANCELLED);
  await expect(other.result).resolves.toBe('done');
});

test('what finished work left running is cancelled', async () => {
  const job = begin(createRequestScope({ logError: jest.fn() }));
  job.finish();
  await job.result;
  expect(job.signal.aborted).toBe(true);
});
