import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePalette } from '../../contexts/PaletteContext';
import type { Tone } from '../../styles/palettes';
import { corner, space } from '../../styles/tokens';
import AppText from './AppText';
import Glyph, { type GlyphName } from './Glyph';
import Spinner from './Spinner';

interface MessagePageProps {
  /** Without one, a spinner shows. */
  glyph?: GlyphName;
  tone?: Tone;
  title: string;
  body?: string;
  /** Buttons, one above the other. */
  children?: React.ReactNode;
}

/** A whole screen that says one thing, for when the app itself cannot be shown. */
const MessagePage: React.FC<MessagePageProps> = ({
  glyph,
  tone = 'accent',
  title,
  body,
  children,
}) => {
  const { page, wash } = usePalette();

  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, { backgroundColor: page }]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.column}
      >
        <View aria-live="polite" style={styles.message}>
          <View style={[styles.disc, { backgroundColor: wash[tone] }]}>
            {glyph ? <Glyph name={glyph} tone={tone} size={36} /> : <Spinner />}
          </View>
          <AppText kind="display" role="heading" style={styles.text}>
            {title}
          </AppText>
          <AppText tone="muted" style={[styles.text, styles.body]}>
            {body}
          </AppText>
        </View>
        <View style={styles.buttons}>{children}</View>
      </ScrollView>
    </SafeAreaView>
  );
};

// Minimum heights keep the title in place when the text and buttons under it change.
const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: space(100),
    gap: space(5),
    padding: space(6),
  },
  message: { gap: space(2) },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: space(20),
    height: space(20),
    marginBottom: space(3),
    borderRadius: corner.round,
  },
  text: { textAlign: 'center' },
  body: { minHeight: space(15) },
  buttons: { gap: space(3), minHeight: space(25) },
});

export default MessagePage;
