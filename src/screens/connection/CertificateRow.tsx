import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText';
import Button, { type Action } from '../../components/ui/Button';
import Glyph from '../../components/ui/Glyph';
import type { Tone } from '../../styles/palettes';
import { space } from '../../styles/tokens';

interface CertificateRowProps {
  tone: Tone;
  title: string;
  remove: Action & { spokenLabel: string };
  children?: React.ReactNode;
}

/** A certificate that an endpoint holds, and the way to be rid of it. */
const CertificateRow: React.FC<CertificateRowProps> = ({
  tone,
  title,
  remove,
  children,
}) => (
  <View style={styles.row}>
    <Glyph name="certificate-outline" tone={tone} />
    <View style={styles.words}>
      <AppText>{title}</AppText>
      {children}
    </View>
    <Button look="bare" {...remove} />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    marginRight: -space(3),
  },
  words: { flex: 1 },
});

export default CertificateRow;
