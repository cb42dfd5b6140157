/** SQL that invents figures for each of the last 30 days that has none. A scale of 1 suits the usual day. */
export const addPastDays = (scale = 1) => `
  WITH RECURSIVE past(age) AS (SELECT 1 UNION SELECT age + 1 FROM past WHERE age < 30)
  INSERT OR IGNORE INTO daily_snapshots (
    date, agents_active, agents_disconnected, alerts_total, alerts_high,
    vuln_critical, vuln_high, vuln_medium, vuln_low
  )
  SELECT date('now', 'localtime', -age || ' days'),
    n * (41 - age * age % 7 / 2), n * (4 + age * age % 7 / 2),
    n * (104 + age * age * 7 % 23 - 45 * (age % 7 IN (4, 5))), n * (3 + age * age * 5 % 7),
    n * (63 + age / 3), n * (268 + age), n * (380 - age), n * (55 + age / 6)
  FROM past, (SELECT ${scale} AS n)`;
