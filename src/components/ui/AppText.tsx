import React from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import type { Tone } from '../../styles/palettes';
import { face, textStyles, type TextKind } from '../../styles/tokens';

interface AppTextProps extends TextProps {
  kind?: TextKind;
  /** `page` is for text on a filled ground. */
  tone?: Tone | 'page';
  weight?: keyof typeof weights;
}

/** All text in the app: one of six kinds, in one of the palette's tones. */
const AppText: React.FC<AppTextProps> = ({
  kind = 'plain',
  tone = 'ink',
  weight,
  style,
  ...text
}) => {
  const palette = usePalette();

  return (
    <Text
      {...text}
      style={[
        textStyles[kind],
        weight && weights[weight],
        { color: palette[tone] },
        style,
      ]}
    />
  );
};

const weights = StyleSheet.create({
  medium: { fontFamily: face.medium },
  bold: { fontFamily: face.bold },
});

export default AppText;
