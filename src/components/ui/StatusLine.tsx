import React from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';
import AppText from './AppText';
import Glyph from './Glyph';
import type { Mark } from './Pill';
import Spinner from './Spinner';

export const VERDICTS = {
  good: { tone: 'good', glyph: 'check-circle' },
  caution: { tone: 'caution', glyph: 'alert' },
  bad: { tone: 'danger', glyph: 'close-circle' },
  none: { tone: 'muted', glyph: 'circle-outline' },
} satisfies Record<string, Mark>;

interface StatusLineProps {
  /** Without one, a spinner shows. */
  mark?: Mark;
  title: string;
  /** Sets the title in bold, in the mark's tone. */
  strong?: boolean;
  detail?: string;
  children?: React.ReactNode;
}

/** A line in a card that says how something stands. */
const StatusLine: React.FC<StatusLineProps> = ({
  mark,
  title,
  strong,
  detail,
  children,
}) => (
  <View style={styles.line}>
    {mark ? <Glyph name={mark.glyph} tone={mark.tone} /> : <Spinner />}
    <View style={styles.words}>
      <AppText
        weight={strong ? 'bold' : undefined}
        tone={strong || mark?.tone === 'muted' ? mark?.tone : 'ink'}
      >
        {title}
      </AppText>
      {detail ? (
        <AppText kind="detail" tone="muted">
          {detail}
        </AppText>
      ) : null}
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space(2) },
  words: { flex: 1, gap: space(0.5) },
});

export default StatusLine;
