import { createGate } from '../../src/services/workflows/gate';

const CANCELLED = { failure: { kind: 'cancelled' } };

/** Starts work that ends only when it is told to. */
function begin(gate, outer?) {
  const job = {};
  job.result = gate.run(signal => {
    job.signal = signal;
    return new Promise(resolve => (job.finish = resolve));
  }, outer);
  return job;
}

test('closing cancels running work and discards its late result', async () => {
  const gate = createGate();
  const job = begin(gate);
  const reopen = gate.close();
  expect(job.signal.aborted).toBe(true);

  reopen();
  job.finish('late');
  await expect(job.result).rejects.toMatchObject(CANCELLED);
});

test('nothing starts until everyone who closed the gate has reopened it', async () => {
  const gate = createGate();
  const work = jest.fn(async () => 'done');
  const [first, second] = [gate.close(), gate.close()];
  first();
  first();
  await expect(gate.run(work)).rejects.toMatchObject(CANCELLED);
  expect(work).not.toHaveBeenCalled();

  second();
  await expect(gate.run(work)).resolves.toBe('done');
});

test('a caller’s signal cancels its own work and no other', async () => {
  const gate = createGate();
  const caller = new AbortController();
  const [own, other] = [begin(gate, caller.signal), begin(gate)];
  caller.abort();
  expect([own.signal.aborted, other.signal.aborted]).toEqual([true, false]);

  other.finish('done');
  await expect(own.result).rejects.toMatchObject(CANCELLED);
  await expect(other.result).resolves.toBe('done');
});

test('what finished work left running is cancelled', async () => {
  const job = begin(createGate());
  job.finish();
  await job.result;
  expect(job.signal.aborted).toBe(true);
});
