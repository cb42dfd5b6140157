import {
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { createFakeClients } from '../support/fakeClients';
import { openTab, renderApp } from '../support/renderApp';

// React Native loads, and so compiles, many of its modules during the first render.
jest.setTimeout(120_000);

const press = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

test('Hosts puts the dropped host first, and shows a new host after a refresh', async () => {
  const fakes = createFakeClients();
  await renderApp(fakes);
  await openTab('Hosts');
  await screen.findByText('web-2');
  const rows = screen.getAllByTestId('host-row');
  expect(rows).toHaveLength(3);
  expect(within(rows[0]).getByText('Disconnected')).toBeOnTheScreen();

  const { items } = await fakes.manager.canned.listAgents();
  fakes.manager.canned.listAgents = async () => ({
    items: [...items, { ...items[0], id: '004', name: 'web-3' }],
    remaining: 0,
  });
  await press('Refresh');
  expect(await screen.findByText('web-3')).toBeOnTheScreen();
});

test('a failing manager is named, spares the alerts, and can be retried', async () => {
  const fakes = createFakeClients();
  fakes.manager.trouble = 'certificate';
  await renderApp(fakes);
  await openTab('Alerts');
  expect(await screen.findAllByTestId('alert-row')).toHaveLength(2);

  await openTab('Hosts');
  expect(await screen.findByText('Untrusted certificate')).toBeOnTheScreen();
  fakes.manager.trouble = 'timeout';
  await press('Refresh');
  expect(await screen.findByText('Timed out')).toBeOnTheScreen();
  fakes.manager.trouble = undefined;
  await press('Retry');
  expect(await screen.findByText('web-1')).toBeOnTheScreen();
});

test('a rejected login opens the connection setup', async () => {
  const fakes = createFakeClients();
  fakes.manager.trouble = 'unauthorized';
  await renderApp(fakes);
  expect(await screen.findByLabelText('Manager password')).toBeOnTheScreen();
  expect(screen.getAllByText('Credentials rejected')).not.toHaveLength(0);
});

test('the Inbox fills with the high alert and the critical package', async () => {
  await renderApp();
  await openTab('Inbox');
  expect(await screen.findByText(/after many failures/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('inbox-row')).toHaveLength(2);
});

test('unmounting closes the database and stops the requests', async () => {
  const fakes = createFakeClients();
  let request;
  fakes.manager.canned.daemonStatus = signal => {
    request = signal;
    return new Promise(() => {});
  };
  const { controls } = await renderApp(fakes);
  await screen.findByText('Indexer green');
  expect([request.aborted, controls.openConnections()]).toEqual([false, 1]);

  screen.unmount();
  await waitFor(() => expect(controls.openConnections()).toBe(0));
  expect(request.aborted).toBe(true);
});

test('a crash is logged and can be copied, without its message', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fakes = createFakeClients();
  const { items } = await fakes.indexer.canned.searchAlerts({});
  fakes.indexer.canned.searchAlerts = async () => ({
    items: [{ ...items[0], description: { payrollServer: 1 } }],
  });
  const { controls } = await renderApp(fakes);
  await openTab('Alerts');
  await press('Copy error details');

  const { clipboard, errorLog } = controls.observed();
  expect(clipboard).toMatch(/^Bartizan · .*\nError\n\s*at /);
  expect(clipboard).toContain(errorLog.at(-1));
  expect(clipboard).not.toContain('payrollServer');
});
