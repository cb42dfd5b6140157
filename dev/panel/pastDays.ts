/** SQL that invents figures for each of the last 30 days that has none. */
export const ADD_PAST_DAYS = `
  WITH RECURSIVE past(age) AS (SELECT 1 UNION SELECT age + 1 FROM past WHERE age < 30)
  INSERT OR IGNORE INTO daily_snapshots (
    date, agents_active, agents_disconnected, alerts_total, alerts_high,
    vuln_critical, vuln_high, vuln_medium, vuln_low
  )
  SELECT date('now', 'localtime', -age || ' days'), 41 - age * age % 7 / 2, 4 + age * age % 7 / 2,
    80 + age * age * 7 % 67, 3 + age * age * 5 % 11, 63 + age / 3, 268 + age, 380 - age, 55 + age / 6
  FROM past`;
