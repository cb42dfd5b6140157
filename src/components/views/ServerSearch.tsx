import React, { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER, space } from '../../styles/tokens';
import AppText from '../ui/AppText';
import SearchField from '../ui/SearchField';

const TYPING_PAUSE_MS = 350;

/** The indexer refuses patterns that are much longer. */
const LONGEST_TEXT = 100;

interface ServerSearchProps {
  label: string;
  placeholder: string;
  /** Shown under the field while it has text. */
  note?: string;
  initialText?: string;
  tidy(typed: string): string;
  onChange(change: { text?: string }): void;
}

/** A search that the indexer runs: once the typing pauses, or at once on Enter or Clear. */
const ServerSearch: React.FC<ServerSearchProps> = ({
  label,
  placeholder,
  note,
  initialText = '',
  tidy,
  onChange,
}) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initialText);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);
  const isTooLong = (text: string) =>
    Array.from(tidy(text)).length > LONGEST_TEXT;
  const error =
    isTooLong(typed) && t('views.searchTooLong', { most: LONGEST_TEXT });

  function search(text: string, afterMs: number) {
    clearTimeout(pause.current);
    if (!isTooLong(text)) {
      pause.current = setTimeout(
        () => onChange({ text: tidy(text) || undefined }),
        afterMs,
      );
    }
  }

  return (
    <>
      <SearchField
        label={label}
        placeholder={placeholder}
        value={typed}
        onChangeText={text => {
          setTyped(text);
          search(text, text === '' ? 0 : TYPING_PAUSE_MS);
        }}
        onSubmitEditing={() => search(typed, 0)}
      />
      {typed && (error || note) ? (
        <AppText
          kind="detail"
          tone={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
          style={styles.note}
        >
          {error || note}
        </AppText>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  note: { paddingHorizontal: GUTTER, paddingTop: space(1) },
});

export default ServerSearch;
