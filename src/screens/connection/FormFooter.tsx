import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Divider from '../../components/ui/Divider';
import { COLUMN_WIDTH, GUTTER, space } from '../../styles/tokens';

interface FormFooterProps {
  /** Why Save is not available. */
  hint?: string;
  canSave: boolean;
  saving: boolean;
  onTest(): void;
  onSave(): void;
}

const FormFooter: React.FC<FormFooterProps> = ({
  hint,
  canSave,
  saving,
  onTest,
  onSave,
}) => {
  const { t } = useTranslation();

  return (
    <>
      <Divider />
      <View style={styles.footer}>
        {hint ? (
          <AppText kind="fine" tone="muted" style={styles.hint}>
            {hint}
          </AppText>
        ) : null}
        <View style={styles.buttons}>
          <Button
            label={t('connection.test')}
            onPress={onTest}
            style={styles.button}
          />
          <Button
            look="filled"
            label={t('connection.save')}
            disabled={!canSave}
            busy={saving}
            onPress={onSave}
            style={styles.button}
          />
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    gap: space(2),
    paddingHorizontal: GUTTER,
    paddingVertical: space(3),
  },
  hint: { textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: space(3) },
  button: { flex: 1, minHeight: space(12) },
});

export default FormFooter;
