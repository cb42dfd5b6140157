import React from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';
import AppText from './AppText';
import Glyph from './Glyph';
import type { StatusStyle } from './Pill';
import Spinner from './Spinner';

export const STATUS_STYLES = {
  good: { tone: 'good', glyph: 'check-circle' },
  harmless: { tone: 'caution', glyph: 'check-circle' },
  doubtful: { tone: 'caution', glyph: 'alert' },
  bad: { tone: 'danger', glyph: 'close-circle' },
  unknown: { tone: 'muted', glyph: 'help-circle-outline' },
  notYet: { tone: 'muted', glyph: 'circle-outline' },
} as const satisfies Record<string, StatusStyle>;

interface StatusLineProps {
  /** Without one, a spinner shows. */
  mark?: StatusStyle;
  title: string;
  /** One line of a checklist, rather than a verdict: lighter, with no room kept for details. */
  minor?: boolean;
  details?: string[];
  children?: React.ReactNode;
}

/** A status line in a card: an icon, a title and optional details. */
const StatusLine: React.FC<StatusLineProps> = ({
  mark,
  title,
  minor,
  details = [],
  children,
}) => (
  <View aria-live="polite" style={styles.line}>
    {mark ? <Glyph name={mark.glyph} tone={mark.tone} /> : <Spinner />}
    <View
      style={[
        styles.words,
        !minor && mark?.tone !== 'muted' && styles.twoLines,
      ]}
    >
      <AppText
        weight={minor ? undefined : 'bold'}
        tone={
          mark?.tone === 'danger' || mark === STATUS_STYLES.notYet
            ? mark.tone
            : 'ink'
        }
      >
        {title}
      </AppText>
      {details.map(detail => (
        <AppText key={detail} kind="detail" tone="muted">
          {detail}
        </AppText>
      ))}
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
