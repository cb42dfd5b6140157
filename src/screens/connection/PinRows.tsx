import React from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText';
import { shortFingerprint } from '../../rules/connection/certificate';
import CertificateRow from './CertificateRow';

interface PinRowsProps {
  pins: string[];
  /** The server now presents another certificate. */
  outdated: boolean;
  onChange(pins: string[]): void;
}

/** The certificates that the user has trusted for an endpoint. */
const PinRows: React.FC<PinRowsProps> = ({ pins, outdated, onChange }) => {
  const { t } = useTranslation();

  return pins.map(pin => (
    <CertificateRow
      key={pin}
      tone={outdated ? 'caution' : 'good'}
      title={t(`connection.certificate.${outdated ? 'replaced' : 'pinned'}`)}
      remove={{
        label: t('connection.certificate.forget'),
        spokenLabel: t('connection.certificate.forgetSpoken', {
          fingerprint: shortFingerprint(pin),
        }),
        onPress: () => onChange(pins.filter(other => other !== pin)),
      }}
    >
      <AppText kind="code" tone="muted" numberOfLines={1}>
        {shortFingerprint(pin)}
      </AppText>
    </CertificateRow>
  ));
};

export default PinRows;
