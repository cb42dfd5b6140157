import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SeverityPill from '../../components/SeverityPill';
import AppText from '../../components/ui/AppText';
import Pill from '../../components/ui/Pill';
import RoundGlyph from '../../components/ui/RoundGlyph';
import RowBody from '../../components/ui/RowBody';
import { useClock } from '../../hooks/query/useClock';
import { useOpen } from '../../hooks/ui/useOpen';
import { useSetReviewState } from '../../hooks/ui/useSetReviewState';
import { SEVERITIES } from '../../rules/severity';
import { space } from '../../styles/tokens';
import type { InboxRow } from '../../types/inbox';
import { rowWords } from './rowWords';
import SwipeRow from './SwipeRow';

/** The action that a row offers in each state. */
const MOVES = {
  open: { to: 'reviewed', words: 'inbox.mark', tone: 'good', glyph: 'check' },
  reviewed: {
    to: 'open',
    words: 'inbox.unmark',
    tone: 'accent',
    glyph: 'undo-variant',
  },
} as const;

const GLYPHS = {
  alert: 'bell-outline',
  cveGroup: 'package-variant-closed',
} as const;

const ItemRow: React.FC<{ row: InboxRow }> = ({ row }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const move = useSetReviewState();
  const { now } = useClock();
  const { subject, severity, count } = row;
  const { title, detail, when } = rowWords(t, row, now);
  const { to, words, ...mark } = MOVES[row.state];
  const label = t(words);

  function openRow() {
    const { rowKey, reviewedAt, lastArrival } = row;
    if ('group' in subject) {
      open.detail('PackageGroup', {
        ...subject,
        row: { severity: SEVERITIES.find(one => one === severity) },
      });
    } else if (count > 1) {
      open.detail('InboxAlerts', { rowKey, reviewedAt, lastArrival });
    } else {
      open.detail('Alert', subject.alert);
    }
  }

  return (
    <SwipeRow
      identity={`${row.lastArrival} ${count} ${row.reopenedAt}`}
      action={{
        ...mark,
        label,
        spokenLabel: t('inbox.actionOn', { action: label, title, detail }),
        run: () => move(row, to),
      }}
      onPress={openRow}
    >
      <RowBody
        leading={<RoundGlyph glyph={GLYPHS[row.kind]} />}
        title={title}
        titleLines={2}
        detail={detail}
      >
        <View style={styles.marks}>
          {severity && <SeverityPill severity={severity} />}
          {row.misses > 0 && (
            <Pill
              tone="muted"
              glyph="shield-check-outline"
              label={t('inbox.row.notReported')}
            />
          )}
          {count > 1 && (
            <Pill
              tone="ink"
              glyph="layers-outline"
              label={t('inbox.row.alerts', { amount: count })}
            />
          )}
          <AppText kind="detail" tone={row.reopenedAt ? 'caution' : 'muted'}>
            {when}
          </AppText>
        </View>
      </RowBody>
    </SwipeRow>
  );
};

const styles = StyleSheet.create({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space(1.5),
    rowGap: space(1),
    marginTop: space(1),
  },
});

export default React.memo(ItemRow);
