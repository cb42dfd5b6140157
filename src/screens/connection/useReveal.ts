import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';
import { useWhen } from '../../hooks/useWhen';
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
export function useReveal(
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
  useWhen(manager?.running === true, () => show('manager'));
  useWhen(managerDone && !movingOn, () => show('manager'));
  useWhen(movingOn, () => show('indexer'));
  useWhen(movingOn && indexer?.running === false, () => show('indexer'));
  useWhen(startAtIndexer, () => show('indexer'));

  return { scroller, cards };
}
