import React from 'react';
import { useTranslation } from 'react-i18next';
import OldData from '../../components/query/OldData';
import AppText from '../../components/ui/AppText';
import StatusLine, { STATUS_STYLES } from '../../components/ui/StatusLine';
import type { QueryResult } from '../../hooks/query/queryResult';
import { describeFailure } from '../../localization/describeFailure';
import { shortFingerprint } from '../../rules/connection/certificate';
import { isVerified, protectionOf } from '../../rules/connection/endpoint';
import type { EndpointState } from '../../store/connectionApi';
import type { EndpointSettings } from '../../types/connection';
import type { EndpointName } from '../../types/transport';
import { joinFacts } from '../../utils/format';

interface EndpointSummaryProps {
  name: EndpointName;
  settings?: EndpointSettings;
  state: QueryResult<EndpointState>;
}

/** A saved endpoint: whether it answers, where it is, and how it is trusted. */
const EndpointSummary: React.FC<EndpointSummaryProps> = ({
  name,
  settings,
  state,
}) => {
  const { data, failure, old } = state;
  const { t } = useTranslation();
  const title = t(`connection.${name}.title`);

  if (!settings) {
    return (
      <StatusLine
        mark={STATUS_STYLES.notYet}
        title={joinFacts(title, t('connection.card.notSetUp'))}
      />
    );
  }

  function verdict() {
    if (failure) {
      return {
        mark: STATUS_STYLES.bad,
        words: describeFailure(t, failure).title,
      };
    }
    return data
      ? {
          mark: STATUS_STYLES[old ? 'unknown' : 'good'],
          words: t('connection.card.connected'),
        }
      : { words: t('connection.card.checking') };
  }
  const { mark, words } = verdict();
  const protection = protectionOf(settings);
  // Until the server answers, all that is known is which certificate would be trusted.
  const unproven =
    (protection === 'system' || protection === 'pinned') &&
    (failure !== undefined || !data);

  return (
    <StatusLine
      mark={mark}
      title={joinFacts(title, words)}
      details={[
        joinFacts(
          settings.url,
          data?.version &&
            t('connection.passed.version', { version: data.version }),
        ),
      ]}
    >
      <AppText
        kind="detail"
        tone={isVerified(protection) ? 'muted' : 'caution'}
      >
        {t(
          unproven
            ? `connection.policy.${protection}`
            : `connection.protection.${protection}`,
        )}
      </AppText>
      {protection === 'pinned' &&
        settings.pins.map(pin => (
          <AppText key={pin} kind="code" tone="muted">
            {shortFingerprint(pin)}
          </AppText>
        ))}
      {!failure && <OldData result={state} />}
    </StatusLine>
  );
};

export default EndpointSummary;
