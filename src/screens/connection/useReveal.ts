import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { space } from '../../styles/tokens';
import type { EndpointName } from '../../types/transport';

/** Scrolls the foot of an endpoint's card, where its test result is, to the foot of the screen. */
export function useReveal() {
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

  return { scroller, cards, show };
}
