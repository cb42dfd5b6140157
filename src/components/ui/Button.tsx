import React from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { corner, space } from '../../styles/tokens';
import AppText from './AppText';
import Glyph, { type GlyphName } from './Glyph';
import Spinner from './Spinner';
import Tappable from './Tappable';

/** Something that the user can do, with the words for it. */
export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  look?: 'filled' | 'outlined' | 'bare';
  tone?: 'accent' | 'danger';
  glyph?: GlyphName;
  /** For a screen reader, where the label alone is not enough. */
  spokenLabel?: string;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Button: React.FC<ButtonProps> = ({
  label,
  onPress,
  look = 'outlined',
  tone = 'accent',
  glyph,
  spokenLabel,
  disabled,
  busy,
  style,
}) => {
  const colour = usePalette()[tone];
  const inkTone = look === 'filled' ? 'page' : tone;
  const ground = {
    filled: { backgroundColor: colour },
    outlined: [styles.outlined, { borderColor: colour }],
    bare: styles.bare,
  }[look];

  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || busy}
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      feedback={look === 'filled' ? 'fade' : 'shade'}
      style={[styles.button, ground, style]}
    >
      {busy ? (
        <Spinner tone={inkTone} />
      ) : (
        glyph && <Glyph name={glyph} tone={inkTone} size={18} />
      )}
      <AppText tone={inkTone} weight="bold" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(2),
    maxWidth: '100%',
    paddingHorizontal: space(5),
    paddingVertical: space(2),
    borderRadius: corner.round,
  },
  outlined: { borderWidth: 1 },
  bare: { paddingHorizontal: space(3) },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
