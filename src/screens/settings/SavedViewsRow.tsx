import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText';
import Dialog from '../../components/ui/Dialog';
import GlyphButton from '../../components/ui/GlyphButton';
import { useCapabilities } from '../../hooks/query/useApp';
import { useWorkflow } from '../../hooks/ui/useWorkflow';
import { describeView } from '../../localization/describeView';
import { deleteView } from '../../services/workflows/savedViews';
import { space } from '../../styles/tokens';
import type { SavedView } from '../../types/savedView';
import SavedViewsRename from './SavedViewsRename';

const SavedViewsRow: React.FC<{ view: SavedView }> = ({ view }) => {
  const { t } = useTranslation();
  const run = useWorkflow();
  const capabilities = useCapabilities();
  const [asking, setAsking] = useState<'rename' | 'delete'>();
  const close = () => setAsking(undefined);
  const { id, name } = view;

  function remove() {
    close();
    run(runtime => deleteView(runtime, id));
  }

  return (
    <View testID="saved-view" style={styles.row}>
      <View style={styles.words}>
        <AppText weight="medium">{name}</AppText>
        <AppText kind="detail" tone="muted" numberOfLines={3}>
          {describeView(t, view, capabilities)}
        </AppText>
      </View>
      <GlyphButton
        glyph="pencil-outline"
        tone="muted"
        label={t('views.rename.named', { name })}
        onPress={() => setAsking('rename')}
      />
      <GlyphButton
        glyph="trash-can-outline"
        tone="muted"
        label={t('views.delete.named', { name })}
        onPress={() => setAsking('delete')}
      />
      {asking === 'rename' && <SavedViewsRename view={view} onClose={close} />}
      {asking === 'delete' && (
        <Dialog
          title={t('views.delete.title', { name })}
          body={t('views.delete.body')}
          confirm={{
            label: t('views.delete.confirm'),
            tone: 'danger',
            onPress: remove,
          }}
          onCancel={close}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space(3) },
  words: { flex: 1 },
});

export default SavedViewsRow;
