import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText';
import Glyph from '../../components/ui/Glyph';
import type { Mark } from '../../components/ui/Pill';
import Spinner from '../../components/ui/Spinner';
import { space } from '../../styles/tokens';

export const STATUS_MARKS = {
  good: { tone: 'good', glyph: 'check-circle' },
  harmless: { tone: 'caution', glyph: 'check-circle' },
  doubtful: { tone: 'caution', glyph: 'alert' },
  bad: { tone: 'danger', glyph: 'close-circle' },
  unknown: { tone: 'muted', glyph: 'help-circle-outline' },
} as const satisfies Record<string, Mark>;

interface StatusLineProps {
  /** Without one, a spinner shows. */
  mark?: Mark;
  title: string;
  details?: (string | false | undefined)[];
  children?: React.ReactNode;
}

const StatusLine: React.FC<StatusLineProps> = ({
  mark,
  title,
  details = [],
  children,
}) => (
  <View aria-live="polite" style={styles.line}>
    {mark ? <Glyph name={mark.glyph} tone={mark.tone} /> : <Spinner />}
    <View
      style={[styles.words, mark !== STATUS_MARKS.unknown && styles.twoLines]}
    >
      <AppText weight="bold" tone={mark?.tone === 'danger' ? 'danger' : 'ink'}>
        {title}
      </AppText>
      {details.map(detail =>
        detail ? (
          <AppText key={detail} kind="detail" tone="muted">
            {detail}
          </AppText>
        ) : null,
      )}
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space(2) },
  words: { flex: 1 },
  // Room for one line of detail, so that the cards below stay put when it arrives.
  twoLines: { minHeight: space(9.5) },
});

export default StatusLine;
