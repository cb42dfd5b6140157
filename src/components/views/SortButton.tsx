import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sort } from '../../types/paging';
import SortSheet from '../SortSheet';
import GlyphButton from '../ui/GlyphButton';

interface SortButtonProps<Field extends string> {
  /** Each field, with the direction that it starts in. */
  starts: readonly Sort<Field>[];
  words: Record<Field, Record<'label' | Sort<Field>['dir'], string>>;
  sort: Sort<Field>;
  onChange(sort: Sort<Field>): void;
}

function SortButton<Field extends string>({
  starts,
  words,
  ...sheet
}: SortButtonProps<Field>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const choices = starts.map(start => {
    const { label, asc, desc } = words[start.field];
    return { ...start, label, directions: { asc, desc } };
  });

  return (
    <>
      <GlyphButton
        glyph="sort"
        label={t('common.sort')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SortSheet
          {...sheet}
          choices={choices}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export default SortButton;
