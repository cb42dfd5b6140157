import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText';
import Divider from '../../components/ui/Divider';
import Glyph from '../../components/ui/Glyph';
import Tappable from '../../components/ui/Tappable';
import { useCopy } from '../../hooks/ui/useCopy';
import type { EventField } from '../../rules/alerts';
import { GUTTER, space } from '../../styles/tokens';
import { excerpt } from '../../utils/text';

const LONGEST_PATH = 200;
const LONGEST_VALUE = 1000;

/** One key and its value. A tap copies the whole value, however much of it is shown. */
const EventFieldRow: React.FC<EventField> = ({ path, value }) => {
  const { t } = useTranslation();
  const copy = useCopy();
  const label = excerpt(path, LONGEST_PATH);
  const shown = excerpt(value, LONGEST_VALUE) || t('alerts.detail.emptyValue');

  return (
    <Tappable
      testID="event-field"
      aria-label={t('common.copy', { label, value: shown })}
      onPress={() => copy(value)}
      style={styles.field}
    >
      <View style={styles.row}>
        <View style={styles.words}>
          <AppText kind="detail" tone="muted">
            {label}
          </AppText>
          <AppText kind="code" tone={value ? 'ink' : 'muted'}>
            {shown}
          </AppText>
          {value.length > LONGEST_VALUE && (
            <AppText kind="detail" tone="accent" weight="medium">
              {t('alerts.detail.cut', { length: value.length })}
            </AppText>
          )}
        </View>
        <Glyph name="content-copy" size={14} />
      </View>
      <Divider />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    paddingVertical: space(2),
  },
  words: { flex: 1 },
});

export default React.memo(EventFieldRow);
