import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeClients } from '../support/fakeClients';
import { openTab, renderApp } from '../support/renderApp';

jest.setTimeout(120_000);

const pullFrontScreen = () =>
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

test('a pull refreshes both lists and a detail, and a failed one keeps the rows', async () => {
  const fakes = createFakeClients();
  const { indexer } = fakes;
  await renderApp(fakes);

  await openTab('Alerts');
  await screen.findByText(/^2 alerts/);
  indexer.canned.searchAlerts = async () => ({ items: [], total: 0 });
  pullFrontScreen();
  await screen.findByText('No alerts in this period');

  await openTab('Vulnerabilities');
  await screen.findByText('2 CVEs · 1 host');
  indexer.trouble = 'timeout';
  pullFrontScreen();
  await screen.findByText(/Not refreshed since/);

  indexer.trouble = undefined;
  await userEvent.press(screen.getByTestId('vuln-row'));
  await screen.findByText('CVSS 9.8');
  indexer.canned.packageGroup = async () => undefined;
  pullFrontScreen();
  await screen.findByText('This package is no longer reported');
  expect(screen.getByText('Mark group reviewed')).toBeOnTheScreen();
});

test('the spinner of a pull stays until the reply is in', async () => {
  const fakes = createFakeClients();
  const spinning = () =>
    screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.refreshing;
  await renderApp(fakes);
  await openTab('Alerts');
  await screen.findByText(/^2 alerts/);

  let reply;
  fakes.indexer.canned.searchAlerts = () =>
    new Promise(resolve => (reply = resolve));
  pullFrontScreen();
  await screen.findByRole('button', { name: 'Refresh', busy: true });
  expect(spinning()).toBe(true);

  reply({ items: [], total: 0 });
  await waitFor(() => expect(spinning()).toBe(false));
});

test('a package whose severity changes between two pages is listed once', async () => {
  const fakes = createFakeClients();
  const { canned } = fakes.indexer;
  const { items } = await canned.searchVulns({ by: 'package' });
  const zlib = { ...items[0], key: { name: 'zlib', version: '1' } };
  canned.searchVulns = async (_, cursor) =>
    cursor
      ? { items: [{ ...items[0], severity: 'Low' }, zlib] }
      : { items, next: 'more' };
  await renderApp(fakes);
  await openTab('Vulnerabilities');
  fireEvent((await screen.findAllByTestId('vuln-row'))[0], 'endReached');

  await screen.findByText('zlib');
  expect(screen.getAllByTestId('vuln-row')).toHaveLength(2);
});
