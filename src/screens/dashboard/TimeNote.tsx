import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText';
import Glyph from '../../components/ui/Glyph';
import { space } from '../../styles/tokens';

/** Says, at the foot of a card, that what it shows is not from now. */
const TimeNote: React.FC<{ text: string }> = ({ text }) => (
  <View style={styles.note}>
    <Glyph name="history" tone="caution" size={16} />
    <AppText kind="fine" tone="caution" style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space(1) },
  text: { flex: 1 },
});

export default TimeNote;
