import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SortSheet, { type SortSheetProps } from '../SortSheet';
import GlyphButton from '../ui/GlyphButton';

function SortButton<Field extends string>(
  sheet: Omit<SortSheetProps<Field>, 'onClose'>,
) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  return (
    <>
      <GlyphButton
        glyph="sort"
        label={t('common.sort')}
        onPress={() => setOpen(true)}
      />
      {open && <SortSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}

export default SortButton;
