import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Sort } from '../types/paging';
import ButtonRow from './ui/ButtonRow';
import Chip from './ui/Chip';
import OptionRow from './ui/OptionRow';
import Sheet from './ui/Sheet';

/** A field's name and, where it sorts both ways, the words for each, such as "Newest first". */
type SortWords =
  | { label: string }
  | { label: string; asc: string; desc: string };

export interface SortSheetProps<Field extends string> {
  /** Each field, with the direction that it starts in. */
  starts: readonly Sort<Field>[];
  words: Record<Field, SortWords>;
  sort: Sort<Field>;
  onChange(sort: Sort<Field>): void;
  onClose(): void;
}

function SortSheet<Field extends string>({
  starts,
  words,
  sort,
  onChange,
  onClose,
}: SortSheetProps<Field>) {
  const { t } = useTranslation();
  const usual = starts.find(({ field }) => field === sort.field)?.dir;
  const chosen: SortWords = words[sort.field];
  const order =
    usual === 'desc' ? (['desc', 'asc'] as const) : (['asc', 'desc'] as const);

  return (
    <Sheet
      title={t('common.sortBy')}
      onClose={onClose}
      footer={
        'asc' in chosen && (
          <ButtonRow>
            {order.map(dir => (
              <Chip
                key={dir}
                label={chosen[dir]}
                selected={dir === sort.dir}
                onPress={() => onChange({ ...sort, dir })}
              />
            ))}
          </ButtonRow>
        )
      }
    >
      {starts.map(({ field, dir }) => (
        <OptionRow
          key={field}
          label={words[field].label}
          selected={field === sort.field}
          onPress={() => onChange({ field, dir })}
        />
      ))}
    </Sheet>
  );
}

export default SortSheet;
