import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useWhen } from '../../hooks/useWhen';
import { space } from '../../styles/tokens';
import type { Connection } from '../../types/connection';
import type { TestReport } from '../../types/connectionTest';
import type { EndpointName } from '../../types/transport';

/**
 * Scrolls with the test: to the manager's steps and, once those pass, to the indexer's.
 * The steps are at the foot of each card.
 */
export function useReveal(
  { manager, indexer }: Partial<Connection<TestReport>>,
  startAtIndexer: boolean,
) {
  const scroller = useRef<ScrollView>(null);
  const cards = { manager: useRef<View>(null), indexer: useRef<View>(null) };

  const show = (name: EndpointName) =>
    scroller.current
      ?.getNativeScrollRef()
      ?.measure((_x, _y, _width, visibleHeight) =>
        cards[name].current?.measure((_left, top, _cardWidth, height) =>
          scroller.current?.scrollTo({
            y: Math.max(0, top + height + space(3) - visibleHeight),
          }),
        ),
      );

  const managerPassed = manager?.running === false && !manager.failure;
  useWhen(manager?.running === true, () => show('manager'));
  useWhen(manager?.failure !== undefined, () => show('manager'));
  useWhen(managerPassed, () => show('indexer'));
  useWhen(managerPassed && indexer?.running === false, () => show('indexer'));
  useWhen(startAtIndexer, () => show('indexer'));

  return { scroller, cards };
}
