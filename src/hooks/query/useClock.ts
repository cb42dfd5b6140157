import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../../localization/format';
import { selectNow } from '../../store/clockSlice';
import { formatMoment } from '../../utils/format';
import { useStoreState } from './useApp';

/** The present on the server's clock, and times in words relative to it. The caller redraws each minute. */
export function useClock() {
  const { t } = useTranslation();
  const now = useStoreState(selectNow);

  return useMemo(
    () => ({
      now,
      moment: (time: number) => formatMoment(time, now),
      age: (time: number) => formatAge(t, now - time),
    }),
    [now, t],
  );
}

/** Smaller differences between the two clocks do not change a period enough to read it again. */
const NOTICEABLE_LEAD_MS = 2 * millisecondsInMinute;

/**
 * Goes in the argument of a query whose period ends now. If the device's clock turns out to be
 * wrong, this changes, and the query starts again with the right period.
 */
export const useClockCorrection = (): number =>
  useStoreState(({ clock }) =>
    Math.trunc(clock.serverLead / NOTICEABLE_LEAD_MS),
  );
