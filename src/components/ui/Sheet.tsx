import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWide } from '../../hooks/ui/useWide';
import { GUTTER, space } from '../../styles/tokens';
import AppText from './AppText';
import Divider from './Divider';
import GlyphButton from './GlyphButton';
import Overlay from './Overlay';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays in view above the body. */
  header?: React.ReactNode;
  /** Stays in view under the body. */
  footer?: React.ReactNode;
  /** For a body with its own scrolling list: gives it a fixed height and no margins. */
  tall?: boolean;
  children: React.ReactNode;
}

/** A panel at the foot of a phone, or in the middle of a tablet. Mount it to open it. */
const Sheet: React.FC<SheetProps> = ({
  title,
  onClose,
  header,
  footer,
  tall,
  children,
}) => {
  const { t } = useTranslation();

  return (
    <Overlay
      label={title}
      place={useWide() ? 'centre' : 'bottom'}
      onClose={onClose}
    >
      <View style={styles.bar}>
        <AppText kind="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        <GlyphButton
          glyph="close"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      {header && <View style={styles.header}>{header}</View>}
      {tall ? (
        <View style={styles.tall}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <>
          <Divider />
          <View style={styles.footer}>{footer}</View>
        </>
      )}
    </Overlay>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: space(1),
    paddingTop: space(2),
  },
  title: { flex: 1 },
  header: { paddingHorizontal: GUTTER },
  scroll: { flexGrow: 0 },
  body: { gap: space(1), paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  tall: { flexShrink: 1, height: space(130) },
  footer: {
    gap: space(2),
    paddingHorizontal: GUTTER,
    paddingVertical: space(3),
  },
});

export default Sheet;
