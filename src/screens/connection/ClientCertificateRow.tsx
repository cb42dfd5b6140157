import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText';
import { useRuntime } from '../../hooks/query/useApp';
import { spacedName } from '../../rules/connection/certificate';
import { checkClientCertificate } from '../../services/workflows/connection/checkClientCertificate';
import type {
  Certificate,
  ClientCertificate,
  EndpointName,
} from '../../types/transport';
import { formatDay } from '../../utils/format';
import CertificateRow from './CertificateRow';

interface ClientCertificateRowProps extends ClientCertificate {
  name: EndpointName;
  onRemove(): void;
}

/** Whose a client certificate is and, where the platform tells, when it expires. */
const ClientCertificateRow: React.FC<ClientCertificateRowProps> = ({
  name,
  pkcs12,
  password,
  onRemove,
}) => {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [opened, setOpened] = useState<Certificate>();

  useEffect(() => {
    let wanted = true;
    checkClientCertificate(runtime, { pkcs12, password }).then(
      ({ certificate }) => wanted && setOpened(certificate),
    );
    return () => {
      wanted = false;
    };
  }, [runtime, pkcs12, password]);

  const expired = (opened?.notAfter ?? Infinity) < Date.now();
  const tone = expired ? 'danger' : 'muted';

  return (
    <CertificateRow
      tone={tone}
      title={
        spacedName(opened?.subject) ??
        t('connection.clientCertificate.unopened')
      }
      remove={{
        label: t('connection.clientCertificate.remove'),
        spokenLabel: t(`connection.${name}.removeClientCertificate`),
        onPress: onRemove,
      }}
    >
      {opened?.notAfter !== undefined && (
        <AppText kind="detail" tone={tone}>
          {t(
            `connection.clientCertificate.${expired ? 'expired' : 'expires'}`,
            { day: formatDay(opened.notAfter) },
          )}
        </AppText>
      )}
    </CertificateRow>
  );
};

export default ClientCertificateRow;
