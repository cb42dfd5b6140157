import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Glyph from '../../components/ui/Glyph';
import { shortFingerprint } from '../../rules/connection/certificate';
import { space } from '../../styles/tokens';

/** The certificates that the user has trusted for an endpoint. */
const PinRows: React.FC<{ pins: string[]; onChange(pins: string[]): void }> = ({
  pins,
  onChange,
}) => {
  const { t } = useTranslation();

  return pins.map(pin => (
    <View key={pin} style={styles.row}>
      <Glyph name="certificate-outline" tone="good" />
      <View style={styles.words}>
        <AppText>{t('connection.certificate.pinned')}</AppText>
        <AppText kind="code" tone="muted" numberOfLines={1}>
          {shortFingerprint(pin)}
        </AppText>
      </View>
      <Button
        look="bare"
        label={t('connection.certificate.forget')}
        spokenLabel={t('connection.certificate.forgetSpoken', {
          fingerprint: shortFingerprint(pin),
        })}
        onPress={() => onChange(pins.filter(other => other !== pin))}
      />
    </View>
  ));
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    marginRight: -space(3),
  },
  words: { flex: 1 },
});

export default PinRows;
