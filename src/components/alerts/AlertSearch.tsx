import React, { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCapabilities } from '../../hooks/query/useApp';
import { LONGEST_ALERT_TEXT, parseAlertText } from '../../rules/alerts';
import { GUTTER, space } from '../../styles/tokens';
import AppText from '../ui/AppText';
import SearchField from '../ui/SearchField';

const TYPING_PAUSE_MS = 350;

interface AlertSearchProps {
  initialText?: string;
  onChange(change: { text?: string }): void;
}

/** Searches once the typing pauses, or at once on Enter or Clear. */
const AlertSearch: React.FC<AlertSearchProps> = ({
  initialText = '',
  onChange,
}) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initialText);
  const { searchesRawLog } = useCapabilities();
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  function search(text: string, afterMs: number) {
    const change = parseAlertText(text);
    clearTimeout(pause.current);
    if (change) {
      pause.current = setTimeout(() => onChange(change), afterMs);
    }
  }

  return (
    <>
      <SearchField
        label={t('alerts.search.label')}
        placeholder={t('alerts.search.placeholder')}
        value={typed}
        onChangeText={text => {
          setTyped(text);
          search(text, text === '' ? 0 : TYPING_PAUSE_MS);
        }}
        onSubmitEditing={() => search(typed, 0)}
      />
      {typed !== '' && !searchesRawLog && (
        <AppText kind="detail" tone="muted" style={styles.note}>
          {t('alerts.search.noRawLog')}
        </AppText>
      )}
      {!parseAlertText(typed) && (
        <AppText kind="detail" tone="danger" role="alert" style={styles.note}>
          {t('alerts.search.tooLong', { most: LONGEST_ALERT_TEXT })}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  note: { paddingHorizontal: GUTTER, paddingTop: space(1) },
});

export default AlertSearch;
