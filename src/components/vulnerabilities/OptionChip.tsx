import React from 'react';
import OptionRow from '../ui/OptionRow';
import Sheet from '../ui/Sheet';
import FilterChip from '../views/FilterChip';

interface OptionChipProps<Option> {
  name: string;
  options: readonly Option[];
  /** Without an option, the words for having the filter off. */
  labelOf(option?: Option): string;
  chosen?: Option;
  onChoose(option?: Option): void;
}

/** A filter that is off, or set to one of a few options. */
function OptionChip<Option extends string>({
  name,
  options,
  labelOf,
  chosen,
  onChoose,
}: OptionChipProps<Option>) {
  return (
    <FilterChip name={name} value={chosen && labelOf(chosen)}>
      {close => (
        <Sheet title={name} onClose={close}>
          {[undefined, ...options].map(option => (
            <OptionRow
              key={option ?? ''}
              label={labelOf(option)}
              selected={option === chosen}
              onPress={() => {
                onChoose(option);
                close();
              }}
            />
          ))}
        </Sheet>
      )}
    </FilterChip>
  );
}

export default OptionChip;
