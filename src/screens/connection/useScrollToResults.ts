import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput, type View } from 'react-native';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { space } from '../../styles/tokens';
import type { Connection } from '../../types/connection';
import type { TestReport } from '../../types/connectionTest';
import type { EndpointName } from '../../types/transport';

/** Room for a field's error, or for the footer's hint. */
const MARGIN = space(10);

/**
 * Scrolls with the test: to the manager's steps and, once those pass with nothing to read, to the indexer's.
 * The steps are at the foot of each card.
 */
export function useScrollToResults(
  { manager, indexer }: Partial<Connection<TestReport>>,
  startAtIndexer: boolean,
) {
  const scroller = useRef<ScrollView>(null);
  const cards = { manager: useRef<View>(null), indexer: useRef<View>(null) };

  /** Puts a point of the content, with a margin under it, at the foot of the view. */
  const scrollFootTo = useCallback(
    (foot: number) =>
      scroller.current
        ?.getNativeScrollRef()
        ?.measure((_x, _y, _width, visible) =>
          scroller.current?.scrollTo({
            y: Math.max(0, foot + MARGIN - visible),
          }),
        ),
    [],
  );
  const show = (name: EndpointName) =>
    cards[name].current?.measure((_x, top, _width, height) =>
      scrollFootTo(top + height),
    );

  // The keyboard shrinks the view only after the system has scrolled to the focused field.
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      const view = scroller.current?.getNativeScrollRef();
      if (view) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          view,
          (_x, top, _width, height) => scrollFootTo(top + height),
        );
      }
    });
    return () => listener.remove();
  }, [scrollFootTo]);

  const managerDone = manager?.running === false;
  const movingOn =
    managerDone && !manager.failure && manager.notes.length === 0;
  useOnBecomeTrue(manager?.running === true, () => show('manager'));
  useOnBecomeTrue(managerDone && !movingOn, () => show('manager'));
  useOnBecomeTrue(movingOn, () => show('indexer'));
  useOnBecomeTrue(movingOn && indexer?.running === false, () =>
    show('indexer'),
  );
  useOnBecomeTrue(startAtIndexer, () => show('indexer'));

  return { scroller, cards };
}
