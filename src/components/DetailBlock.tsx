import React from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, space } from '../styles/tokens';

/** Text or buttons between the full-width rows of a detail screen. */
const DetailBlock: React.FC<React.PropsWithChildren> = ({ children }) => (
  <View style={styles.block}>{children}</View>
);

const styles = StyleSheet.create({
  block: {
    gap: space(2),
    paddingHorizontal: GUTTER,
    paddingVertical: space(2),
  },
});

export default DetailBlock;
