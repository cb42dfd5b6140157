import React from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { corner, GUTTER, space } from '../../styles/tokens';
import ActionButtons from './ActionButtons';
import AppText from './AppText';
import type { Action } from './Button';
import Glyph from './Glyph';
import type { StatusStyle } from './Pill';
import Tappable from './Tappable';

interface NoticeProps extends StatusStyle {
  title: string;
  body?: string;
  /** Buttons under the text. Not for use together with `onPress`. */
  actions?: Action[];
  /** Makes the whole notice a button. */
  onPress?(): void;
  /** Adds the screen's margins, for use above a full-width list. */
  inset?: boolean;
  /** For text that changes every second, which a screen reader should not keep reading out. */
  quiet?: boolean;
  testID?: string;
}

/** A tinted box that says something about what is on the screen. */
const Notice: React.FC<NoticeProps> = ({
  tone,
  glyph,
  title,
  body,
  actions = [],
  onPress,
  inset,
  quiet,
  testID,
}) => {
  const style = [
    styles.notice,
    inset && styles.inset,
    { backgroundColor: usePalette().wash[tone] },
  ];
  const content = (
    <>
      <Glyph name={glyph} tone={tone} />
      <View style={styles.words}>
        <AppText kind="detail" weight="bold" tone={tone}>
          {title}
        </AppText>
        {body ? <AppText kind="detail">{body}</AppText> : null}
        <ActionButtons actions={actions} />
      </View>
    </>
  );

  return onPress ? (
    <Tappable
      testID={testID}
      onPress={onPress}
      feedback="fade"
      style={[style, styles.centred]}
    >
      {content}
      <Glyph name="chevron-right" tone={tone} />
    </Tappable>
  ) : (
    <View testID={testID} aria-live={quiet ? 'off' : 'polite'} style={style}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space(2.5),
    paddingHorizontal: space(3),
    paddingVertical: space(2.5),
    borderRadius: corner.card,
  },
  centred: { alignItems: 'center' },
  inset: { marginHorizontal: GUTTER, marginVertical: space(1) },
  // The first line is two points shorter than the icon.
  words: { flex: 1, paddingVertical: 1 },
});

export default Notice;
