import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { space } from '../../styles/tokens';
import AppText from './AppText';
import GlyphButton from './GlyphButton';
import InputBox, { type InputProps } from './InputBox';

export interface TextFieldProps extends InputProps {
  label: string;
  error?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  /** Hides the text, with a button to show it. */
  secret?: boolean;
}

/** A labelled input with its error beside it. */
const TextField: React.FC<TextFieldProps> = ({
  label,
  error,
  hint,
  secret,
  ...input
}) => {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText kind="detail" weight="medium" tone="muted" aria-hidden>
        {label}
      </AppText>
      <InputBox
        {...input}
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={error !== undefined}
        secureTextEntry={secret && !revealed}
        trailing={
          secret && (
            <GlyphButton
              glyph={revealed ? 'eye-off-outline' : 'eye-outline'}
              tone="muted"
              label={t(revealed ? 'common.conceal' : 'common.reveal')}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
      />
      {error || hint ? (
        <AppText
          kind="detail"
          tone={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: space(1) } });

export default TextField;
