/** SQL that invents figures for each of the last 30 days that has none. */
export const ADD_PAST_DAYS = `
  WITH RECURSIVE past(age) AS (SELECT 1 UNION SELECT age + 1 FROM past WHERE age < 30)
  INSERT OR IGNORE INTO daily_snapshots (
    date, agents_active, agents_disconnected, alerts_total, alerts_high,
    vuln_critical, vuln_high, vuln_medium, vuln_low
  )
  SELECT date('now', 'localtime', -age || ' days'), 48 - age * 7 % 5, 6 + age * 7 % 5,
    240 + age * 83 % 170, 8 + age * 13 % 19, 60 + age, 230 + age * 2, 340 - age, 110 + age % 6
  FROM past`;
