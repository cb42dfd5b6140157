import { act, render, renderHook, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import React from 'react';
import { Dimensions, StyleSheet, Text } from 'react-native';
import { useRowsInSteps } from '../../src/components/hosts/useRowsInSteps';
import RowBody from '../../src/components/ui/RowBody';

test('rows that are replaced in steps never repeat a key, and end as the last view has them', async () => {
  jest.useFakeTimers();
  const view = fc.record({
    rows: fc.uniqueArray(fc.nat(40), { size: 'max', maxLength: 30 }),
    tasks: fc.nat(6),
  });
  fc.assert(
    fc.property(fc.array(view, { minLength: 1, maxLength: 5 }), views => {
      const { result, rerender } = renderHook(
        ({ rows, name }) => useRowsInSteps(rows, name),
        { initialProps: { rows: [], name: '' } },
      );
      views.forEach(({ rows, tasks }, turn) => {
        rerender({ rows, name: String(turn % 2) });
        for (
          let task = 0;
          task < (turn === views.length - 1 ? 8 : tasks);
          task += 1
        ) {
          act(() => jest.runOnlyPendingTimers());
          const keys = result.current.rows.map(
            (row, place) => `${result.current.revisionAt(place)} ${row}`,
          );
          expect(new Set(keys).size).toBe(keys.length);
        }
      });
      expect(result.current.rows).toBe(views.at(-1).rows);
    }),
    { seed: 4, numRuns: 40 },
  );
  jest.useRealTimers();
});

test.each([
  [1, undefined],
  [2, 'wrap'],
])(
  'at a text size of %i, a row’s badge may move under its title: %s',
  (fontScale, flexWrap) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    render(<RowBody title="web-1" badge={<Text>Active</Text>} />);
    const [titleLine] = screen.toJSON().children[0].children;
    expect(StyleSheet.flatten(titleLine.props.style).flexWrap).toBe(flexWrap);
  },
);
