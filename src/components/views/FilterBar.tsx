import React from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, space } from '../../styles/tokens';

interface FilterBarProps {
  /** The chips of which one is always chosen. */
  choices: React.ReactNode;
  children: React.ReactNode;
}

/** A list's chips. They wrap rather than scroll, so that no filter is on without being seen. */
const FilterBar: React.FC<FilterBarProps> = ({ choices, children }) => (
  <View style={[styles.wrap, styles.bar]}>
    <View role="radiogroup" style={styles.wrap}>
      {choices}
    </View>
    <View style={styles.wrap}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space(2),
    maxWidth: '100%',
  },
  bar: {
    columnGap: space(5),
    paddingHorizontal: GUTTER,
    paddingVertical: space(1),
  },
});

export default FilterBar;
