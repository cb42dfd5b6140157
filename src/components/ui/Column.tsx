import React from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { COLUMN_WIDTH, GUTTER, space } from '../../styles/tokens';

/** A scrolling stack of cards, centred on a wide screen. */
const Column: React.FC<
  ScrollViewProps & { ref?: React.Ref<ScrollView> }
> = props => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.column}
    {...props}
  />
);

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    gap: space(3),
    paddingHorizontal: GUTTER,
    paddingTop: space(1),
    paddingBottom: space(6),
  },
});

export default Column;
