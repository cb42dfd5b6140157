import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import React from 'react';
import { usePalette } from '../../contexts/PaletteContext';
import type { Tone } from '../../styles/palettes';

export type GlyphName = React.ComponentProps<
  typeof MaterialDesignIcons
>['name'];

interface GlyphProps {
  name: GlyphName;
  tone?: Tone | 'page';
  size?: number;
}

/** An icon. It is decoration: whatever holds it carries the words for a screen reader. */
const Glyph: React.FC<GlyphProps> = ({ name, tone = 'muted', size = 20 }) => {
  const palette = usePalette();

  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={palette[tone]}
      aria-hidden
    />
  );
};

export default Glyph;
