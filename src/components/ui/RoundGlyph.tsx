import React from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import type { Tone } from '../../styles/palettes';
import { corner, space } from '../../styles/tokens';
import Glyph, { type GlyphName } from './Glyph';

interface RoundGlyphProps {
  glyph?: GlyphName;
  tone?: Tone;
  /** Shown in place of an icon. */
  children?: React.ReactNode;
}

/** The disc that leads a row or tops a state panel. */
const RoundGlyph: React.FC<RoundGlyphProps> = ({ glyph, tone, children }) => {
  const palette = usePalette();

  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: tone ? palette.wash[tone] : palette.panel },
      ]}
    >
      {glyph ? <Glyph name={glyph} tone={tone} size={22} /> : children}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: space(10),
    height: space(10),
    borderRadius: corner.round,
  },
});

export default RoundGlyph;
