import React from 'react';
import { StyleSheet, View } from 'react-native';
import FailureNotice from '../../components/query/FailureNotice';
import OldData from '../../components/query/OldData';
import Warnings from '../../components/query/Warnings';
import AppText from '../../components/ui/AppText';
import { hidesData } from '../../rules/failures';
import { space } from '../../styles/tokens';
import CountCell, { type Count } from './CountCell';
import { TileCard } from './TileRow';
import type { Tile } from './useTiles';

interface CountTileProps {
  title: string;
  tile: Tile<unknown>;
  counts: Count[];
  /** Says what the counts leave out. */
  caveat?: string;
  onRetry(): void;
  testID: string;
}

/** A card of counts, each of which opens what it counts. */
const CountTile: React.FC<CountTileProps> = ({
  tile,
  counts,
  caveat,
  onRetry,
  ...card
}) => {
  const { data, failure, unexplained, old } = tile;

  return (
    <TileCard {...card}>
      <View style={styles.counts}>
        {counts.map(count => (
          <CountCell
            key={count.label}
            {...count}
            loading={data === undefined && !failure}
            old={old}
            atLeast={tile.warnings?.some(hidesData)}
          />
        ))}
      </View>
      {caveat ? (
        <AppText kind="fine" tone="muted">
          {caveat}
        </AppText>
      ) : null}
      <OldData result={tile} />
      <Warnings warnings={tile.warnings} />
      {unexplained && <FailureNotice failure={unexplained} onRetry={onRetry} />}
    </TileCard>
  );
};

const styles = StyleSheet.create({
  // The cells' own padding is taken back, so that their text lines up with the heading.
  counts: { flexDirection: 'row', flexWrap: 'wrap', margin: -space(1) },
});

export default CountTile;
