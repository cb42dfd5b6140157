import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import AppText from './AppText';
import Button, { type Action } from './Button';
import ButtonRow from './ButtonRow';
import Overlay from './Overlay';

interface DialogProps {
  title: string;
  body?: string;
  confirm: Action & { tone?: 'danger'; busy?: boolean };
  onCancel(): void;
  /** Sits between the text and the buttons. */
  children?: React.ReactNode;
}

/** A question with Cancel and one answer. Mount it to open it. */
const Dialog: React.FC<DialogProps> = ({
  title,
  body,
  confirm,
  onCancel,
  children,
}) => {
  const { t } = useTranslation();

  return (
    <Overlay label={title} place="centre" onClose={onCancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.body}
      >
        <AppText kind="heading" role="heading">
          {title}
        </AppText>
        {body ? <AppText tone="muted">{body}</AppText> : null}
        {children}
        <ButtonRow align="flex-end">
          <Button look="bare" label={t('common.cancel')} onPress={onCancel} />
          <Button look="filled" {...confirm} />
        </ButtonRow>
      </ScrollView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  body: { gap: space(3), padding: space(5) },
});

export default Dialog;
