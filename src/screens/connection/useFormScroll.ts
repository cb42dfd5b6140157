import { createContext, createRef, useEffect, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { space } from '../../styles/tokens';

const MARGIN = space(3);

function createFormScroll() {
  const scroller = createRef<ScrollView>();
  const content = createRef<View>();
  const targets = new Map<View, string[]>();
  const viewport = { top: 0, height: 0 };
  let result: string | undefined;
  let followsResult = true;
  let focusedField: string | undefined;

  const placeOf = (view: View) =>
    new Promise<{ top: number; height: number }>(
      resolve =>
        content.current &&
        view.measureLayout(content.current, (_x, top, _width, height) =>
          resolve({ top, height }),
        ),
    );

  /** Scrolls no further than it takes to show the field being typed in, or else the result. */
  async function keepInView() {
    const id = focusedField ?? (followsResult ? result : undefined);
    const places = await Promise.all(
      Array.from(targets).flatMap(([view, ids]) =>
        id && ids.includes(id) ? [placeOf(view)] : [],
      ),
    );
    const [first] = places.sort((one, other) => one.top - other.top);
    if (first && viewport.height > 0) {
      const showsFoot = first.top + first.height + MARGIN - viewport.height;
      const y = Math.max(
        0,
        Math.min(first.top - MARGIN, Math.max(viewport.top, showsFoot)),
      );
      scroller.current?.scrollTo({ y });
    }
  }

  const column: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (viewport.top = nativeEvent.contentOffset.y),
    onScrollBeginDrag: () => (followsResult = false),
    // The keyboard's own event comes before the column has shrunk to make room for it.
    onLayout({ nativeEvent }) {
      viewport.height = nativeEvent.layout.height;
      keepInView();
    },
  };

  return {
    column: { ...column, ref: scroller },
    content,
    register(view: View, ids: string[]) {
      targets.set(view, ids);
      return () => {
        targets.delete(view);
      };
    },
    /** From here on results no longer move the form, until the next test. */
    typingIn(id: string) {
      focusedField = id;
      followsResult = false;
    },
    left(id: string) {
      focusedField = focusedField === id ? undefined : focusedField;
    },
    followResult(follows: boolean) {
      focusedField = follows ? undefined : focusedField;
      followsResult = follows;
    },
    showResult(id?: string) {
      result = id;
      keepInView();
    },
  };
}

export type FormScroll = ReturnType<typeof createFormScroll>;

export const FormScrollContext = createContext<FormScroll | undefined>(
  undefined,
);

export const useFormScroll = (): FormScroll => useState(createFormScroll)[0];

/** Shows the `ScrollTarget` with this id, and again whenever `progress` changes, since that moves things. */
export function useResultInView(
  scroll: FormScroll,
  id: string | undefined,
  progress: string,
): void {
  useEffect(() => scroll.showResult(id), [scroll, id, progress]);
}
