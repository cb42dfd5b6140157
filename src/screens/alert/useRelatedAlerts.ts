import { millisecondsInMinute } from 'date-fns/constants';
import { useClock } from '../../hooks/query/useClock';
import { useOpen } from '../../hooks/ui/useOpen';
import { rangeReaching } from '../../rules/time';
import type { Alert } from '../../types/alert';
import type { AlertFilters } from '../../types/savedView';

const AROUND_MS = 15 * millisecondsInMinute;

/** Opens lists of the alerts that have something in common with this one. Each period holds the alert itself. */
export function useRelatedAlerts({
  timestamp,
  agentId,
  agentName,
  device,
}: Alert) {
  const open = useOpen();
  const { now } = useClock();
  const range = rangeReaching(timestamp, now, '24h');
  const period: AlertFilters = range
    ? { range }
    : { range: '30d', window: { from: timestamp - AROUND_MS, to: now } };
  const show = (filters: Partial<AlertFilters>) =>
    open.detail('AlertList', { preset: { ...period, ...filters } });

  return {
    show,
    showAround: () =>
      show({
        agentId,
        agentName,
        device,
        window: { from: timestamp - AROUND_MS, to: timestamp + AROUND_MS },
      }),
  };
}
