import React from 'react';
import { usePalette } from '../../contexts/PaletteContext';
import RowBody, { type RowBodyProps } from './RowBody';
import Tappable from './Tappable';

interface ListRowProps extends RowBodyProps {
  onPress(): void;
  /** Highlights the row whose detail is open beside the list. */
  selected?: boolean;
  testID?: string;
}

/** A row that opens something. */
const ListRow: React.FC<ListRowProps> = ({
  onPress,
  selected,
  testID,
  ...body
}) => {
  const { wash } = usePalette();

  return (
    <Tappable
      testID={testID}
      onPress={onPress}
      style={selected && { backgroundColor: wash.accent }}
    >
      <RowBody {...body} />
    </Tappable>
  );
};

export default ListRow;
