import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, space } from '../../styles/tokens';

/** A full-width line of chips that scrolls sideways. */
const ChipRow: React.FC<
  React.PropsWithChildren<{ ref?: React.Ref<ScrollView> }>
> = ({ ref, children }) => (
  <ScrollView
    ref={ref}
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.row}
    contentContainerStyle={styles.chips}
  >
    {children}
  </ScrollView>
);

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
