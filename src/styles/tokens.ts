import { Platform, StyleSheet } from 'react-native';

/** A 4-point scale: `space(4)` is 16 points. */
export const space = (steps: number): number => steps * 4;

/** The margin between content and the edge of the screen. */
export const GUTTER = space(4);
export const TOUCH_TARGET = 44;
export const HAIRLINE = StyleSheet.hairlineWidth;
/** Forms and cards never grow wider than this. */
export const COLUMN_WIDTH = 600;
/** From this width, navigation sits at the side. */
export const WIDE_FROM = 768;

export const corner = { field: 8, card: 12, sheet: 20, round: 999 } as const;

export const face = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
  mono: Platform.select({ ios: 'Menlo', default: 'monospace' }),
} as const;

export const textStyles = StyleSheet.create({
  display: { fontFamily: face.bold, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: face.bold, fontSize: 17, lineHeight: 24 },
  plain: { fontFamily: face.regular, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: face.regular, fontSize: 13, lineHeight: 18 },
  fine: { fontFamily: face.regular, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: face.mono, fontSize: 13, lineHeight: 19 },
});

export type TextKind = keyof typeof textStyles;
