import { alertDocument } from '../../dev/environment/alerts';
import { expect, test } from '../support/browser';
import { listsOn } from '../support/lists';

const broken = {
  ...alertDocument({ level: 15 }),
  _index: 'wazuh-alerts-rolled-000007',
};

test.use({
  environment: { alerts: [alertDocument({ level: 7 }), broken], findings: [] },
});

test('a broken index is named, and feeds neither history nor an all-clear', async ({
  page,
  standIns: { indexer },
  connect,
  openTab,
  device,
}) => {
  const { button, text } = listsOn(page);
  indexer.state.broken[broken._index] = 'unassigned';
  await connect();
  await expect(button('1+ Medium alerts')).toBeVisible();
  await expect(
    text(/wazuh-alerts-rolled-000007: a shard is unassigned/),
  ).toBeVisible();
  await button('0+ Critical alerts').click();
  await expect(text('None in what could be read')).toBeVisible();

  await openTab('Inbox');
  await expect(text('No open items so far')).toBeVisible();
  expect(await device.sql('SELECT alerts_total FROM daily_snapshots')).toEqual([
    [null],
  ]);

  indexer.state.broken = {};
  await button('Refresh').click();
  await expect(page.getByTestId('inbox-row')).toHaveCount(1);
});
