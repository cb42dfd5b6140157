import React, { useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText';
import Divider from '../../components/ui/Divider';
import Glyph from '../../components/ui/Glyph';
import Tappable from '../../components/ui/Tappable';
import { space } from '../../styles/tokens';
import type { Endpoint } from '../../types/connection';
import type { EndpointName } from '../../types/transport';
import { joinFacts } from '../../utils/format';
import ClientCertificateFields from './ClientCertificateFields';
import type { Draft } from './draft';
import HeaderFields from './HeaderFields';
import IndexPatternFields from './IndexPatternFields';

/** The folded part of an endpoint, for proxies and unusual installs. */
const AdvancedFields: React.FC<{ name: EndpointName; endpoint: Endpoint }> = ({
  name,
  endpoint,
}) => {
  const { t } = useTranslation();
  const { control } = useFormContext<Draft>();
  const errors = useFormState({ control }).errors[name];
  const [open, setOpen] = useState(false);
  if (
    !open &&
    (errors?.headers || errors?.clientCertificate || errors?.indices)
  ) {
    setOpen(true);
  }
  const { headers, clientCertificate, indices } = endpoint;
  const summary = joinFacts(
    clientCertificate && t('connection.clientCertificate.label'),
    indices && t('connection.indices.summary'),
    headers.length > 0
      ? t('connection.headers.summary', { count: headers.length })
      : undefined,
  );

  return (
    <>
      <Tappable
        aria-label={t(`connection.${name}.advanced`)}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        feedback="fade"
        style={styles.toggle}
      >
        <AppText style={styles.title}>{t('connection.advanced')}</AppText>
        <Glyph name={open ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {!open && summary ? (
        <AppText kind="detail" tone="muted">
          {summary}
        </AppText>
      ) : null}
      {/* Hidden rather than unmounted, so that the fields are still checked. */}
      <View style={open ? styles.fields : styles.hidden}>
        <ClientCertificateFields name={name} certificate={clientCertificate} />
        <Divider />
        {name === 'indexer' && (
          <>
            <IndexPatternFields />
            <Divider />
          </>
        )}
        <HeaderFields name={name} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space(2) },
  title: { flex: 1 },
  fields: { gap: space(2) },
  hidden: { display: 'none' },
});

export default AdvancedFields;
