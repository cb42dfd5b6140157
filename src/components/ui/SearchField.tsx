import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { corner, GUTTER, space } from '../../styles/tokens';
import Glyph from './Glyph';
import GlyphButton from './GlyphButton';
import InputBox from './InputBox';

interface SearchFieldProps {
  /** For a screen reader. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  onSubmitEditing?(): void;
  /** Leaves out the screen's margins, for use in a sheet or a card. */
  flush?: boolean;
}

const SearchField: React.FC<SearchFieldProps> = ({
  label,
  flush,
  ...input
}) => {
  const { t } = useTranslation();

  return (
    <InputBox
      {...input}
      aria-label={label}
      enterKeyHint="search"
      filled
      boxStyle={[styles.box, !flush && styles.inset]}
      leading={<Glyph name="magnify" />}
      trailing={
        input.value !== '' && (
          <GlyphButton
            glyph="close-circle"
            tone="muted"
            label={t('common.clearSearch')}
            onPress={() => input.onChangeText('')}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  box: { paddingLeft: space(3), borderRadius: corner.round },
  inset: { marginHorizontal: GUTTER, marginVertical: space(0.5) },
});

export default SearchField;
