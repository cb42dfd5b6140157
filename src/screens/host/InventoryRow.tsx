import React from 'react';
import { View } from 'react-native';
import AppText from '../../components/ui/AppText';
import Glyph from '../../components/ui/Glyph';
import ListRow from '../../components/ui/ListRow';
import RowBody from '../../components/ui/RowBody';
import { excerpt } from '../../utils/text';
import type { Line } from './inventoryLines';

/** A phone measures all of a text, however few lines of it show. */
const LONGEST_NOTE = 400;

/** A row of inventory. Where it has a long value, such as a command, a tap shows all of it to read and copy. */
const InventoryRow: React.FC<{ line: Line; onOpen(line: Line): void }> = ({
  line,
  onOpen,
}) => {
  const { title, tag, detail, note, opens } = line;
  const words = { title, tag, detail, titleLines: 4 };
  const start = note ? (
    <AppText kind="fine" tone="muted" numberOfLines={2}>
      {excerpt(note, LONGEST_NOTE)}
    </AppText>
  ) : null;

  return opens && note ? (
    <ListRow
      {...words}
      testID="inventory-row"
      badge={<Glyph name="chevron-right" size={18} />}
      onPress={() => onOpen(line)}
    >
      {start}
    </ListRow>
  ) : (
    <View accessible testID="inventory-row">
      <RowBody {...words}>{start}</RowBody>
    </View>
  );
};

export default InventoryRow;
