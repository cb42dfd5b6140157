import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoreDispatch } from '../hooks/query/useApp';
import { launch } from '../store/launchSlice';
import { space } from '../styles/tokens';
import AppText from './ui/AppText';
import Button from './ui/Button';
import Dialog from './ui/Dialog';
import Glyph from './ui/Glyph';

const LOSSES = [
  ['connection', 'key-outline'],
  ['inbox', 'inbox-outline'],
  ['history', 'chart-line'],
  ['settings', 'cog-outline'],
] as const;

/**
 * Erases everything, after two confirmations. They share one dialog, because iOS cannot show a
 * second while the first is leaving. The first is the taller, so a double tap cannot answer both.
 */
const ResetDefaultsButton: React.FC = () => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [question, setQuestion] = useState<'first' | 'last'>();

  function confirm() {
    if (question === 'first') {
      setQuestion('last');
    } else {
      setQuestion(undefined);
      dispatch(launch({ reset: true }));
    }
  }

  return (
    <>
      <Button
        tone="danger"
        label={t('settings.reset.button')}
        onPress={() => setQuestion('first')}
      />
      {question && (
        <Dialog
          title={t(`settings.reset.${question}.title`)}
          body={t(`settings.reset.${question}.body`)}
          confirm={{
            label: t(`settings.reset.${question}.confirm`),
            tone: 'danger',
            onPress: confirm,
          }}
          onCancel={() => setQuestion(undefined)}
        >
          {question === 'first' &&
            LOSSES.map(([loss, glyph]) => (
              <View key={loss} style={styles.loss}>
                <Glyph name={glyph} />
                <AppText style={styles.words}>
                  {t(`settings.reset.losses.${loss}`)}
                </AppText>
              </View>
            ))}
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  loss: { flexDirection: 'row', gap: space(3) },
  words: { flex: 1 },
});

export default ResetDefaultsButton;
