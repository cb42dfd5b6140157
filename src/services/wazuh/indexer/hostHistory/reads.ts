import { distinctWarnings, hidesData } from '../../../../rules/failures';
import type { HostHistoryReads } from '../../../../types/hostHistory';
import { failureOf } from '../../../../utils/failure';
import type { IndexerApi } from '../api';
import {
  countDropEvents,
  readConnectionEvents,
  readOtherEnrolments,
} from './events';
import { countDropsInSnapshots, readStatusSnapshots } from './snapshots';

export function hostHistoryReads({ readPartly }: IndexerApi): HostHistoryReads {
  return {
    async connectionRecords(host, period, signal) {
      const options = { period, signal };
      const [alerts, [snapshots]] = await Promise.all([
        readPartly(
          'alerts',
          search => readConnectionEvents(search, host, period),
          options,
        ),
        // Reading snapshots takes a permission of its own, which alerts can do without.
        Promise.allSettled([
          readPartly(
            'snapshots',
            search => readStatusSnapshots(search, host, period),
            options,
          ),
        ]),
      ]);
      const events = alerts.value;
      if (snapshots.status === 'rejected' && !events) {
        throw snapshots.reason;
      }
      const reads =
        snapshots.status === 'fulfilled' ? [alerts, snapshots.value] : [alerts];
      const sources = reads.flatMap(({ value }) => value ?? []);
      const warnings = distinctWarnings(reads.flatMap(read => read.warnings));
      return {
        period,
        warnings,
        absences: sources.flatMap(source => source.absences),
        signsOfLife: sources.flatMap(source => source.signsOfLife),
        starts: events?.starts ?? [],
        managerStarts: events?.managerStarts ?? [],
        incomplete:
          warnings.some(hidesData) || sources.some(source => source.incomplete),
        withoutSnapshots:
          snapshots.status === 'rejected'
            ? failureOf(snapshots.reason)
            : undefined,
      };
    },

    async dropCounts(period, signal) {
      const options = { period, signal };
      const events = await readPartly(
        'alerts',
        search => countDropEvents(search, period),
        options,
      );
      const { value = [], warnings } = events.value
        ? events
        : await readPartly(
            'snapshots',
            search => countDropsInSnapshots(search, period),
            options,
          );
      return {
        hosts: value.map(({ key, value: drops }) => ({ ...key, drops })),
        warnings,
      };
    },

    otherEnrolments: async (host, period, signal) =>
      (
        await readPartly(
          'alerts',
          search => readOtherEnrolments(search, host, period),
          { period, signal },
        )
      ).value,
  };
}
