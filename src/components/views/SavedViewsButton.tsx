import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnack } from '../../contexts/SnackContext';
import { useCapabilities } from '../../hooks/query/useApp';
import { describeView } from '../../localization/describeView';
import { saveView } from '../../services/workflows/savedViews';
import type { ViewScreen } from '../../types/savedView';
import Button from '../ui/Button';
import GlyphButton from '../ui/GlyphButton';
import OptionRow from '../ui/OptionRow';
import Sheet from '../ui/Sheet';
import TextField from '../ui/TextField';
import NoSavedViews from './NoSavedViews';
import type { ListControl } from './useListView';
import { useViewName } from './useViewName';

/** Opens a list's saved views, where the present one can be saved too. */
function SavedViewsButton<Screen extends ViewScreen>({
  control,
}: {
  control: ListControl<Screen>;
}) {
  const { t } = useTranslation();
  const snack = useSnack();
  const capabilities = useCapabilities();
  const { view, savedViews, current } = control;
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  // Held outside the sheet, so that closing it by accident keeps what was typed.
  const { field, busy, submit } = useViewName(
    '',
    (runtime, name) => saveView(runtime, view, name),
    () => {
      close();
      snack({ text: t('views.saved') });
    },
  );

  return (
    <>
      <GlyphButton
        glyph={current ? 'bookmark' : 'bookmark-outline'}
        tone={current ? 'accent' : 'ink'}
        label={t('views.title')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={t('views.title')}
          onClose={close}
          footer={
            <>
              <TextField
                {...field}
                hint={describeView(t, view, capabilities)}
              />
              <Button
                look="filled"
                label={t('views.save')}
                busy={busy}
                onPress={submit}
              />
            </>
          }
        >
          {savedViews.length === 0 && (
            <NoSavedViews advice={t('views.noneHere')} />
          )}
          {savedViews.map(saved => (
            <OptionRow
              key={saved.id}
              label={saved.name}
              selected={saved === current}
              onPress={() => {
                control.restore(saved);
                close();
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

export default SavedViewsButton;
