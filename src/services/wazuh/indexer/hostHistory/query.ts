import type { HostRef } from '../../../../types/agent';
import { all, type Clause, is } from '../query/clauses';
import type { Dimension } from '../query/groups';

export const isHost = (fields: HostRef, host: HostRef): Clause =>
  all(is(fields.id, host.id), is(fields.name, host.name));

export const notBefore = (field: string, time: number): Clause => ({
  range: { [field]: { gte: time, format: 'epoch_millis' } },
});

export const byHostIn = (fields: HostRef): Dimension<HostRef> => ({
  sources: { i: { field: fields.id }, n: { field: fields.name } },
  keyAt: ({ i, n }) => ({ id: String(i), name: String(n) }),
});
