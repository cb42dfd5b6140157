import React from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import AppText from './AppText';
import type { Action } from './Button';
import Glyph from './Glyph';
import Tappable from './Tappable';

interface OptionRowProps extends Action {
  selected: boolean;
  /** A short fact at the end of the row, such as a count. */
  aside?: string;
}

/** One of the choices in a sheet. */
const OptionRow: React.FC<OptionRowProps> = ({
  label,
  onPress,
  selected,
  aside,
}) => (
  <Tappable
    role="radio"
    aria-checked={selected}
    onPress={onPress}
    style={styles.row}
  >
    <Glyph
      name={selected ? 'radiobox-marked' : 'radiobox-blank'}
      tone={selected ? 'accent' : 'muted'}
    />
    <AppText
      weight={selected ? 'bold' : undefined}
      numberOfLines={2}
      style={styles.label}
    >
      {label}
    </AppText>
    {aside ? (
      <AppText kind="detail" tone="muted">
        {aside}
      </AppText>
    ) : null}
  </Tappable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space(3) },
  label: { flex: 1 },
});

export default OptionRow;
