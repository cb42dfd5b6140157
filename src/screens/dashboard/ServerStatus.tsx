import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import type { Mark } from '../../components/ui/Pill';
import { useFailureView } from '../../components/useFailureView';
import { space } from '../../styles/tokens';
import type { Failure } from '../../types/failure';
import type { EndpointName } from '../../types/transport';
import { formatMoment } from '../../utils/format';
import StatusLine, { STATUS_MARKS } from './StatusLine';
import type { Tile } from './useTiles';

/** A server's health in words. */
export interface Verdict {
  mark: Mark;
  title: string;
  details: string[];
  /** What stays on the screen once it is out of date. */
  gist: string;
}

interface ServerStatusProps {
  server: EndpointName;
  tile: Tile<unknown>;
  verdict?: Verdict;
  onRetry(): void;
  children?: React.ReactNode;
}

const Failed: React.FC<
  Omit<ServerStatusProps, 'tile'> & { failure: Failure; before?: string }
> = ({ server, failure, before, onRetry, children }) => {
  const { t } = useTranslation();
  const { title, body, actions, ...mark } = useFailureView(failure, onRetry);

  // Wazuh's own limited roles may not read health, and nothing is wrong with the server.
  if (failure.kind === 'forbidden') {
    return (
      <StatusLine
        mark={STATUS_MARKS.unknown}
        title={t(`dashboard.${server}.unknown`)}
        details={[`${title}. ${body}`]}
      >
        {children}
      </StatusLine>
    );
  }
  return (
    <StatusLine
      mark={mark}
      title={
        title.toLowerCase().includes(t(`failures.server.${server}`))
          ? title
          : t(`dashboard.${server}.failed`, { title })
      }
      details={[body, before]}
    >
      {children}
      {actions.length > 0 && (
        <View style={styles.actions}>
          <ButtonRow>
            {actions.map(action => (
              <Button key={action.label} {...action} />
            ))}
          </ButtonRow>
        </View>
      )}
    </StatusLine>
  );
};

/** One server's part of the health card. An old verdict is never shown as the present one. */
const ServerStatus: React.FC<ServerStatusProps> = ({ tile, ...props }) => {
  const { t } = useTranslation();
  const { server, verdict, children } = props;
  const before =
    verdict && tile.oldSince !== undefined
      ? t('dashboard.before', {
          time: formatMoment(tile.oldSince),
          what: verdict.gist,
        })
      : undefined;

  if (tile.untold) {
    return <Failed {...props} failure={tile.untold} before={before} />;
  }
  if (verdict && !before) {
    return <StatusLine {...verdict}>{children}</StatusLine>;
  }
  return (
    <StatusLine
      mark={tile.failure && STATUS_MARKS.unknown}
      title={t(`dashboard.${server}.${tile.failure ? 'unknown' : 'checking'}`)}
      details={[before]}
    >
      {children}
    </StatusLine>
  );
};

const styles = StyleSheet.create({ actions: { marginTop: space(2) } });

export default ServerStatus;
