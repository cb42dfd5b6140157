import { alertDocument } from '../../dev/environment/alerts';
import { vulnerabilityDocument } from '../../dev/environment/findings';

const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

export const OPENSSL = { name: 'openssl', version: '3.0.2' };

export const host = number => ({
  id: String(number).padStart(3, '0'),
  name: `host-${number}`,
});

/** Alerts of level 12, a second apart, newest first. */
export const burst = (count, { newestAt = Date.now() - HOUR, ...facts } = {}) =>
  Array.from({ length: count }, (_, age) =>
    alertDocument({ level: 12, timestamp: newestAt - age * 1000, ...facts }),
  );

/** Critical findings in OPENSSL, detected an hour ago. */
export const cves = (numbers, facts = {}) => {
  const detectedAt = Date.now() - HOUR;
  return numbers.map(number =>
    vulnerabilityDocument({
      ...OPENSSL,
      cveId: cveId(number),
      detectedAt,
      ...facts,
    }),
  );
};

export const newCve = (number, facts = {}) =>
  cves([number], { detectedAt: Date.now() + 1, ...facts })[0];

export const cveId = number => `CVE-2026-${900_000 + number}`;
