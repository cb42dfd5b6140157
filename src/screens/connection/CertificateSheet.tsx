import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import Card from '../../components/ui/Card';
import FactRow from '../../components/ui/FactRow';
import Sheet from '../../components/ui/Sheet';
import { useCopy } from '../../hooks/ui/useCopy';
import { describeCertificateProblems } from '../../localization/describeFailure';
import { addressOf } from '../../rules/connection/address';
import {
  fingerprintCommand,
  formatFingerprint,
  spacedName,
} from '../../rules/connection/certificate';
import { space } from '../../styles/tokens';
import type { EndpointSettings } from '../../types/connection';
import type { Certificate } from '../../types/transport';
import { formatDay } from '../../utils/format';

interface CertificateSheetProps {
  certificate: Certificate;
  endpoint: EndpointSettings;
  /** Called with all the pins that the endpoint should have. */
  onTrust(pins: string[]): void;
  onClose(): void;
}

/** Four lines of eight bytes are easier to compare by eye than one run of 32. */
const Fingerprint: React.FC<{ title: string; sha256: string }> = ({
  title,
  sha256,
}) => (
  <Card title={title}>
    <AppText kind="code" selectable>
      {formatFingerprint(sha256).replace(/.{24}/g, '$&\n')}
    </AppText>
  </Card>
);

/** Shows a refused certificate, how to check it on the server, and the ways to trust it. */
const CertificateSheet: React.FC<CertificateSheetProps> = ({
  certificate,
  endpoint,
  onTrust,
  onClose,
}) => {
  const { t } = useTranslation();
  const copy = useCopy();
  const { sha256, subject, issuer, names, notBefore, notAfter } = certificate;
  const { host = '', port = 0 } = addressOf(endpoint.url) ?? {};
  const command = fingerprintCommand({ host, port }, certificate);
  const changed = endpoint.pins.length > 0;
  const facts = [
    ['subject', spacedName(subject)],
    ['issuer', spacedName(issuer)],
    ['names', names?.join(', ')],
    ['notBefore', notBefore && formatDay(notBefore)],
    ['notAfter', notAfter && formatDay(notAfter)],
  ] as const;

  return (
    <Sheet
      title={t('connection.certificate.review')}
      onClose={onClose}
      footer={
        <>
          <Button
            look="filled"
            label={t(
              changed
                ? 'connection.certificate.replace'
                : 'connection.certificate.trust',
            )}
            onPress={() => onTrust([sha256])}
          />
          {changed && (
            <Button
              label={t('connection.certificate.keepBoth')}
              onPress={() => onTrust([...endpoint.pins, sha256])}
            />
          )}
        </>
      }
    >
      <View style={styles.body}>
        <AppText>
          {changed
            ? t('connection.certificate.changed')
            : describeCertificateProblems(t, host, certificate)}
        </AppText>
        <Fingerprint
          title={t(
            changed
              ? 'connection.certificate.newFingerprint'
              : 'connection.certificate.fingerprint',
          )}
          sha256={sha256}
        />
        {endpoint.pins.map(pin => (
          <Fingerprint
            key={pin}
            title={t('connection.certificate.oldFingerprint')}
            sha256={pin}
          />
        ))}
        <Card title={t('connection.certificate.compare')}>
          <AppText kind="code" selectable>
            {command}
          </AppText>
          <ButtonRow>
            <Button
              glyph="content-copy"
              label={t('connection.certificate.copyCommand')}
              onPress={() => copy(command)}
            />
          </ButtonRow>
        </Card>
        <View>
          {facts.map(([fact, value]) =>
            value ? (
              <FactRow
                key={fact}
                flush
                label={t(`connection.certificate.${fact}`)}
                value={value}
              />
            ) : null,
          )}
        </View>
        <AppText kind="detail" tone="muted">
          {t('connection.certificate.scope')}
        </AppText>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({ body: { gap: space(3) } });

export default CertificateSheet;
