import React from 'react';
import { useTranslation } from 'react-i18next';
import { useOpen } from '../../hooks/ui/useOpen';
import type { AffectedHost } from '../../types/vulnerability';
import Glyph from '../ui/Glyph';
import ListRow from '../ui/ListRow';
import RoundGlyph from '../ui/RoundGlyph';

const AffectedHostRow: React.FC<{ host: AffectedHost }> = ({ host }) => {
  const { t } = useTranslation();
  const open = useOpen();

  return (
    <ListRow
      testID="affected-host-row"
      leading={<RoundGlyph glyph="server-outline" />}
      title={host.name ?? t('views.host')}
      titleLines={2}
      tag={host.id}
      badge={<Glyph name="chevron-right" />}
      onPress={() => open.detail('Host', host)}
    />
  );
};

export default AffectedHostRow;
