import React from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import { useRuntime } from '../../hooks/query/useApp';
import { useCopy } from '../../hooks/ui/useCopy';
import { addressOf } from '../../rules/connection/address';
import { EXPORT_COMMAND } from '../../rules/connection/pkcs12';
import { checkClientCertificate } from '../../services/workflows/connection/checkClientCertificate';
import type { ClientCertificate, EndpointName } from '../../types/transport';
import ClientCertificateRow from './ClientCertificateRow';
import { clientCertificateOf, type Draft, noOptions } from './draft';
import DraftField, { type FieldProblem } from './DraftField';

interface ClientCertificateFieldsProps {
  name: EndpointName;
  /** What the fields amount to: the pasted certificate, or else the saved one. */
  certificate?: ClientCertificate;
}

const ClientCertificateFields: React.FC<ClientCertificateFieldsProps> = ({
  name,
  certificate,
}) => {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const copy = useCopy();
  const { control, setValue, clearErrors } = useFormContext<Draft>();
  const path = `${name}.clientCertificate` as const;
  const { kept, pasted } = useWatch({ control, name: path });

  function check(draft: Draft) {
    const given = clientCertificateOf(draft[name].clientCertificate);
    return given && checkClientCertificate(runtime, given);
  }

  async function certificateProblem(draft: Draft): Promise<FieldProblem> {
    const checked = await check(draft);
    if (!checked) {
      return draft[name].clientCertificate.password
        ? 'certificateMissing'
        : undefined;
    }
    return addressOf(draft[name].url)?.encrypted === false
      ? 'certificateNeedsHttps'
      : checked.problem;
  }

  function remove() {
    setValue(path, noOptions().clientCertificate, { shouldDirty: true });
    clearErrors(path);
  }

  return (
    <>
      <AppText kind="detail" tone="muted">
        {t('connection.clientCertificate.about')}
      </AppText>
      <DraftField
        name={`${path}.pasted`}
        label={t(`connection.${name}.clientCertificate`)}
        placeholder={t(
          `connection.clientCertificate.${kept ? 'kept' : 'example'}`,
        )}
        problemWith={(_, draft) => certificateProblem(draft)}
        onChangeText={() => clearErrors(`${path}.password`)}
        keyboardType="ascii-capable"
        // Android cuts what is pasted into a single line at 5,000 characters.
        multiline
      />
      <DraftField
        name={`${path}.password`}
        label={t(`connection.${name}.clientCertificatePassword`)}
        placeholder={kept && !pasted ? t('connection.secretKept') : undefined}
        problemWith={async (_, draft) => (await check(draft))?.passwordProblem}
        onChangeText={text =>
          text === '' && !pasted && clearErrors(`${path}.pasted`)
        }
        secret
      />
      {certificate && (
        <ClientCertificateRow name={name} {...certificate} onRemove={remove} />
      )}
      <ButtonRow>
        <Button
          look="bare"
          glyph="content-copy"
          label={t('connection.clientCertificate.copyCommand')}
          onPress={() => copy(EXPORT_COMMAND)}
        />
      </ButtonRow>
    </>
  );
};

export default ClientCertificateFields;
