import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';
import type { TFunction } from 'i18next';
import type { PackageGroup } from '../types/vulnerability';
import { joinFacts } from '../utils/format';

const SECONDS = {
  unit: 'seconds',
  size: millisecondsInSecond,
  from: 0,
} as const;

const UNITS = [
  { unit: 'days', size: millisecondsInDay, from: 2 * millisecondsInDay },
  { unit: 'hours', size: millisecondsInHour, from: millisecondsInHour },
  { unit: 'minutes', size: millisecondsInMinute, from: millisecondsInMinute },
] as const;

/** `31 min`, `9 h`, `12 days` */
export function formatAge(t: TFunction, ms: number): string {
  const { unit, size } = UNITS.find(({ from }) => ms >= from) ?? SECONDS;
  return t(`common.age.${unit}`, {
    amount: Math.max(0, Math.floor(ms / size)),
  });
}

/** `CVSS 9.8` */
export const formatScore = (t: TFunction, score?: number): string =>
  score === undefined
    ? t('vulnerabilities.noScore')
    : t('vulnerabilities.score', { score: score.toFixed(1) });

/** `4 CVEs · 2 hosts`, or as much of it as is known. */
export const packageCounts = (
  t: TFunction,
  { cveCount, hostCount }: Partial<PackageGroup>,
): string =>
  joinFacts(
    cveCount !== undefined &&
      t('vulnerabilities.count.cve', { count: cveCount }),
    hostCount !== undefined &&
      t('vulnerabilities.count.host', { count: hostCount }),
  );
