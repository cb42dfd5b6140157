import React from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/ui/Card';
import { space } from '../../styles/tokens';

/** A card that shares a `TileRow` evenly. */
export const TileCard: typeof Card = props => (
  <Card {...props} style={styles.tile} />
);

/** Tiles side by side where each has a phone's width, and otherwise one above the other. */
const TileRow: React.FC<React.PropsWithChildren> = ({ children }) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space(3) },
  tile: { flexGrow: 1, width: space(88), maxWidth: '100%' },
});

export default TileRow;
