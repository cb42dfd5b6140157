import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../styles/palettes';
import { space } from '../../styles/tokens';
import AppText from './AppText';
import Button, { type Action } from './Button';
import ButtonRow from './ButtonRow';
import type { GlyphName } from './Glyph';
import RoundGlyph from './RoundGlyph';
import Spinner from './Spinner';

export interface StatePanelProps {
  /** Without one, a spinner shows. */
  glyph?: GlyphName;
  tone?: Tone;
  title: string;
  body?: string;
  actions?: Action[];
}

/** A placeholder for content that is loading, empty or failed. */
const StatePanel: React.FC<StatePanelProps> = ({
  glyph,
  tone,
  title,
  body,
  actions = [],
}) => (
  <View aria-live="polite" style={styles.panel}>
    <RoundGlyph glyph={glyph} tone={tone}>
      <Spinner />
    </RoundGlyph>
    <AppText
      kind={glyph ? 'heading' : 'plain'}
      tone={glyph ? 'ink' : 'muted'}
      style={styles.text}
    >
      {title}
    </AppText>
    {body ? (
      <AppText tone="muted" style={styles.text}>
        {body}
      </AppText>
    ) : null}
    <View style={styles.actions}>
      <ButtonRow align="center">
        {actions.map((action, place) => (
          <Button
            key={action.label}
            look={place === 0 ? 'filled' : 'outlined'}
            {...action}
          />
        ))}
      </ButtonRow>
    </View>
  </View>
);

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: space(110),
    gap: space(2),
    paddingHorizontal: space(6),
    paddingVertical: space(12),
  },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  actions: { alignSelf: 'stretch', marginTop: space(2) },
});

export default StatePanel;
