import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { Polyline } from 'react-native-svg';
import { dayKeyOf, daysBefore } from '../../src/rules/time';
import { createFakeClients } from '../support/fakeClients';
import { renderApp } from '../support/renderApp';

// React Native loads, and so compiles, many of its modules during the first render.
jest.setTimeout(120_000);

test('a pull refreshes the tiles, and the second day starts the trend', async () => {
  const fakes = createFakeClients();
  fakes.manager.trouble = 'timeout';
  const { controls } = await renderApp(fakes);
  await screen.findByText('Manager: Timed out');
  await screen.findByText('History builds up daily');

  const yesterday = daysBefore(dayKeyOf(Date.now()), 1);
  await controls.sql(
    `INSERT INTO daily_snapshots (date, agents_active) VALUES ('${yesterday}', 7)`,
  );
  fakes.manager.trouble = undefined;
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  const chart = await screen.findByRole('img', { name: /Active: from 7 to/ });
  fireEvent(
    chart.find(node => node.props.onLayout),
    'layout',
    { nativeEvent: { layout: { width: 296 } } },
  );
  expect(screen.UNSAFE_getByType(Polyline).props.points).toMatch(
    /^283,[\d.]+ 293,[\d.]+$/,
  );
  expect(screen.queryByText('Manager: Timed out')).toBeNull();
});
