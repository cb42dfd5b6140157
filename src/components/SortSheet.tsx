import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Sort } from '../types/paging';
import ButtonRow from './ui/ButtonRow';
import Chip from './ui/Chip';
import OptionRow from './ui/OptionRow';
import Sheet from './ui/Sheet';

export interface SortChoice<Field extends string> extends Sort<Field> {
  label: string;
  /** The words for each direction, such as "Newest first". Absent where there is only one. */
  directions?: Record<Sort<Field>['dir'], string>;
}

interface SortSheetProps<Field extends string> {
  /** Each with the direction that it starts in. */
  choices: SortChoice<Field>[];
  sort: Sort<Field>;
  onChange(sort: Sort<Field>): void;
  onClose(): void;
}

function SortSheet<Field extends string>({
  choices,
  sort,
  onChange,
  onClose,
}: SortSheetProps<Field>) {
  const { t } = useTranslation();
  const { directions, dir: usual } =
    choices.find(({ field }) => field === sort.field) ?? {};
  const order =
    usual === 'desc' ? (['desc', 'asc'] as const) : (['asc', 'desc'] as const);

  return (
    <Sheet
      title={t('common.sortBy')}
      onClose={onClose}
      footer={
        directions && (
          <ButtonRow>
            {order.map(dir => (
              <Chip
                key={dir}
                label={directions[dir]}
                selected={dir === sort.dir}
                onPress={() => onChange({ ...sort, dir })}
              />
            ))}
          </ButtonRow>
        )
      }
    >
      {choices.map(({ field, dir, label }) => (
        <OptionRow
          key={field}
          label={label}
          selected={field === sort.field}
          onPress={() => onChange({ field, dir })}
        />
      ))}
    </Sheet>
  );
}

export default SortSheet;
