import type { WaitListener } from '../../types/connection';
import { watched } from '../../utils/watched';

/** Follows the requests that our own limit holds back. */
export function createRequestWaits() {
  const waits = new Set<{ until: number }>();
  /** When the next of them goes, on the device's clock. */
  const nextTurn = watched<number | undefined>(undefined);

  const update = () =>
    nextTurn.set(
      waits.size > 0
        ? Math.min(...Array.from(waits, ({ until }) => until))
        : undefined,
    );

  const onWait: WaitListener = until => {
    const wait = { until };
    waits.add(wait);
    update();
    return () => {
      waits.delete(wait);
      update();
    };
  };

  return { nextTurn, onWait };
}
