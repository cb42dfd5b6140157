import React, { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, space } from '../../styles/tokens';

interface ChipRowProps {
  /** The place of the chip to keep in view, for when something other than a tap chooses it. */
  reveal?: number;
  children?: React.ReactNode;
}

/** A full-width line of chips that scrolls sideways. */
const ChipRow: React.FC<ChipRowProps> = ({ reveal, children }) => {
  const row = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  // Scrolling by the chip's share of the overflow shows it without measuring each chip.
  const share =
    reveal === undefined
      ? undefined
      : reveal / Math.max(1, React.Children.count(children) - 1);
  const overflow = Math.max(0, contentWidth - width);
  const revealed = useRef<number>(undefined);
  useEffect(() => {
    if (
      share !== undefined &&
      share !== revealed.current &&
      width > 0 &&
      contentWidth > 0
    ) {
      row.current?.scrollTo({
        x: share * overflow,
        animated: revealed.current !== undefined,
      });
      revealed.current = share;
    }
  }, [share, overflow, width, contentWidth]);

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={whole => setContentWidth(whole)}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: {
    alignItems: 'center',
    gap: space(2),
    paddingHorizontal: GUTTER,
    paddingVertical: space(1),
  },
});

export default ChipRow;
