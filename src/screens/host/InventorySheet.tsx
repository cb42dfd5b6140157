import React from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Sheet from '../../components/ui/Sheet';
import { useCopy } from '../../hooks/ui/useCopy';
import { joinFacts } from '../../utils/format';
import type { Line } from './inventoryLines';

/** The whole of a row's command or path. */
const InventorySheet: React.FC<{ line: Line; onClose(): void }> = ({
  line: { title, tag, detail, note = '', opens = 'path' },
  onClose,
}) => {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          glyph="content-copy"
          label={t(`host.copy.${opens}`)}
          onPress={() => copy(note)}
        />
      }
    >
      <AppText kind="detail" tone="muted">
        {joinFacts(tag && t('host.ports.pid', { pid: tag }), detail)}
      </AppText>
      <AppText selectable kind="code">
        {note}
      </AppText>
    </Sheet>
  );
};

export default InventorySheet;
