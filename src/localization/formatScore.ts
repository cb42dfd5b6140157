import type { TFunction } from 'i18next';

/** `CVSS 9.8` */
export const formatScore = (t: TFunction, score?: number): string =>
  score === undefined
    ? t('vulnerabilities.noScore')
    : t('vulnerabilities.score', { score: score.toFixed(1) });
