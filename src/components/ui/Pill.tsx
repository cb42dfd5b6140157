import React from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import type { Tone } from '../../styles/palettes';
import { corner, space } from '../../styles/tokens';
import AppText from './AppText';
import Glyph, { type GlyphName } from './Glyph';

/** How a status looks. It always has a word as well. */
export interface StatusStyle {
  tone: Tone;
  glyph: GlyphName;
}

const Pill: React.FC<StatusStyle & { label: string; testID?: string }> = ({
  tone,
  glyph,
  label,
  testID,
}) => (
  <View
    testID={testID}
    style={[styles.pill, { backgroundColor: usePalette().wash[tone] }]}
  >
    <Glyph name={glyph} tone={tone} size={13} />
    <AppText kind="fine" weight="bold" tone={tone}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(1),
    paddingHorizontal: space(2),
    paddingVertical: space(0.5),
    borderRadius: corner.round,
  },
});

export default Pill;
