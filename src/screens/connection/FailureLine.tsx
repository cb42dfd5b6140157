import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/ui/Button';
import StatusLine, { STATUS_STYLES } from '../../components/ui/StatusLine';
import { useRuntime } from '../../hooks/query/useApp';
import { describeFailure } from '../../localization/describeFailure';
import { space } from '../../styles/tokens';
import type { EndpointSettings } from '../../types/connection';
import type { Failure } from '../../types/failure';
import CertificateSheet from './CertificateSheet';

interface FailureLineProps {
  failure: Failure;
  endpoint: EndpointSettings;
  /** Goes before the failure's own explanation. */
  lead?: string;
  onTrust(pins: string[]): void;
}

/** What is wrong with an endpoint, with its remedy where the app has one. */
const FailureLine: React.FC<FailureLineProps> = ({
  failure,
  endpoint,
  lead,
  onTrust,
}) => {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const [reviewing, setReviewing] = useState(false);
  const { title, body } = describeFailure(t, failure);
  const certificate = 'certificate' in failure && failure.certificate;

  return (
    <StatusLine
      mark={STATUS_STYLES.bad}
      title={title}
      details={lead ? [lead, body] : [body]}
    >
      {certificate && (
        <Button
          label={t('connection.certificate.review')}
          onPress={() => setReviewing(true)}
          style={styles.remedy}
        />
      )}
      {failure.kind === 'localNetworkDenied' && (
        <Button
          label={t('failures.openSystemSettings')}
          onPress={device.openSystemSettings}
          style={styles.remedy}
        />
      )}
      {reviewing && certificate && (
        <CertificateSheet
          certificate={certificate}
          endpoint={endpoint}
          onClose={() => setReviewing(false)}
          onTrust={pins => {
            setReviewing(false);
            onTrust(pins);
          }}
        />
      )}
    </StatusLine>
  );
};

const styles = StyleSheet.create({
  remedy: { alignSelf: 'flex-start', marginTop: space(1.5) },
});

export default FailureLine;
