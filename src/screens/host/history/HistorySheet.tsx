import React, { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AGENT_STYLES } from '../../../components/hosts/AgentStatusPill';
import QueryList from '../../../components/query/QueryList';
import AppText from '../../../components/ui/AppText';
import Chip from '../../../components/ui/Chip';
import ChipRow from '../../../components/ui/ChipRow';
import type { StatusStyle } from '../../../components/ui/Pill';
import RoundGlyph from '../../../components/ui/RoundGlyph';
import RowBody from '../../../components/ui/RowBody';
import Sheet from '../../../components/ui/Sheet';
import { withData } from '../../../hooks/query/queryResult';
import { useClock } from '../../../hooks/query/useClock';
import { isDrop, startOfAbsence } from '../../../rules/hosts/history';
import { GUTTER, space } from '../../../styles/tokens';
import type { Agent, HostLink } from '../../../types/agent';
import type { HistoryRange } from '../../../types/hostHistory';
import HistoryBar from './HistoryBar';
import { absenceWords, historyGist } from './historyWords';
import { useConnectionHistory } from './useConnectionHistory';

const RANGES: HistoryRange[] = ['7d', '30d'];

interface Entry extends StatusStyle {
  at: number;
  title: string;
  detail: string;
}

const renderEntry = ({
  item: { glyph, tone, title, detail },
}: {
  item: Entry;
}) => (
  <View accessible testID="history-row">
    <RowBody
      wholeTitle
      leading={<RoundGlyph glyph={glyph} tone={tone} />}
      title={title}
      detail={detail}
    />
  </View>
);

interface HistorySheetProps {
  host: HostLink;
  agent?: Agent | null;
  onClose(): void;
}

const HistorySheet: React.FC<HistorySheetProps> = ({
  host,
  agent,
  onClose,
}) => {
  const { t } = useTranslation();
  const { moment } = useClock();
  const [range, setRange] = useState<HistoryRange>('7d');
  const result = useConnectionHistory(host, range, agent);
  const history = result?.data;

  const entries = useMemo(
    () =>
      history &&
      [
        ...history.absences.map(
          (absence): Entry => ({
            ...(isDrop(absence)
              ? AGENT_STYLES.disconnected
              : { tone: 'muted', glyph: 'power' }),
            ...absenceWords(t, absence, moment),
            at: startOfAbsence(absence),
          }),
        ),
        ...history.managerStarts.map(
          (at): Entry => ({
            tone: 'muted',
            glyph: 'restart',
            title: t('host.history.at', { time: moment(at) }),
            detail: t('host.history.managerStarted'),
            at,
          }),
        ),
      ].sort((a, b) => b.at - a.at),
    [history, moment, t],
  );
  if (!result) {
    return null;
  }
  const gist = historyGist(t, result, range).text;
  const lacking = history?.withoutSnapshots;

  return (
    <Sheet tall title={t('host.history.title')} onClose={onClose}>
      <ChipRow>
        {RANGES.map(choice => (
          <Chip
            key={choice}
            label={t(`host.history.range.${choice}`)}
            selected={choice === range}
            onPress={() => setRange(choice)}
          />
        ))}
      </ChipRow>
      <QueryList<Entry>
        result={withData(result, entries)}
        empty={{
          glyph: 'chart-timeline-variant',
          title: t('host.history.empty.title'),
          body: t('host.history.empty.body'),
        }}
        renderItem={renderEntry}
        // No row can take the focus, so the list must, or a keyboard could not scroll it.
        tabIndex={0}
        header={
          history && (
            <>
              <AppText weight="bold" style={styles.text}>
                {gist}
              </AppText>
              <HistoryBar history={history} label={gist} />
              <AppText kind="fine" tone="muted" style={styles.text}>
                {t('host.history.bounds')}
                {lacking &&
                  ` ${t(
                    lacking.kind === 'forbidden'
                      ? 'host.history.snapshotsForbidden'
                      : 'host.history.snapshotsUnread',
                  )}`}
              </AppText>
            </>
          )
        }
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  text: { paddingHorizontal: GUTTER, paddingVertical: space(1) },
});

export default HistorySheet;
