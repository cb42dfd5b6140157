import React, { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { DARK, LIGHT, type Palette } from '../styles/palettes';
import type { Appearance } from '../types/preferences';

const PaletteContext = createContext(LIGHT);

export const PaletteProvider: React.FC<
  React.PropsWithChildren<{ appearance: Appearance }>
> = ({ appearance, children }) => {
  const system = useColorScheme();
  const scheme = appearance === 'system' ? system : appearance;

  return (
    <PaletteContext value={scheme === 'dark' ? DARK : LIGHT}>
      {children}
    </PaletteContext>
  );
};

export const usePalette = (): Palette => useContext(PaletteContext);

const sheets = {
  light: new WeakMap<object, unknown>(),
  dark: new WeakMap<object, unknown>(),
};

/** A component's styles, made once per palette however many of it are mounted. */
export function usePaletteStyles<Styles>(
  stylesFor: (palette: Palette) => Styles,
): Styles {
  const palette = usePalette();
  const made = palette.dark ? sheets.dark : sheets.light;
  if (!made.has(stylesFor)) {
    made.set(stylesFor, stylesFor(palette));
  }
  return made.get(stylesFor) as Styles;
}
