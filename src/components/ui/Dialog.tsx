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
  /** A second answer. With one, the buttons are stacked. */
  alternative?: Action & { tone?: 'danger' };
  onCancel(): void;
  /** Sits between the text and the buttons. */
  children?: React.ReactNode;
}

/** A question with Cancel and an answer. Mount it to open it. */
const Dialog: React.FC<DialogProps> = ({
  title,
  body,
  confirm,
  alternative,
  onCancel,
  children,
}) => {
  const { t } = useTranslation();
  const cancel = (
    <Button look="bare" label={t('common.cancel')} onPress={onCancel} />
  );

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
        {alternative ? (
          <>
            <Button look="filled" {...confirm} />
            <Button {...alternative} />
            {cancel}
          </>
        ) : (
          <ButtonRow align="flex-end">
            {cancel}
            <Button look="filled" {...confirm} />
          </ButtonRow>
        )}
      </ScrollView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  body: { gap: space(3), padding: space(5) },
});

export default Dialog;
