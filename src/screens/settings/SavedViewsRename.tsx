import React from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../components/ui/Dialog';
import TextField from '../../components/ui/TextField';
import { useViewName } from '../../components/views/useViewName';
import { renameView } from '../../services/workflows/savedViews';
import type { SavedView } from '../../types/savedView';

const SavedViewsRename: React.FC<{ view: SavedView; onClose(): void }> = ({
  view,
  onClose,
}) => {
  const { t } = useTranslation();
  const { field, busy, submit } = useViewName(
    view.name,
    (runtime, name) => renameView(runtime, view, name),
    onClose,
  );

  return (
    <Dialog
      title={t('views.rename.title')}
      confirm={{ label: t('views.rename.confirm'), onPress: submit, busy }}
      onCancel={onClose}
    >
      <TextField {...field} autoFocus selectTextOnFocus />
    </Dialog>
  );
};

export default SavedViewsRename;
