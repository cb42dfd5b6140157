import React from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreState } from '../../hooks/query/useApp';
import { useOpen } from '../../hooks/ui/useOpen';
import { isGone } from '../../rules/hosts/merge';
import { selectFleet } from '../../store/fleetSlice';
import type { AffectedHost } from '../../types/vulnerability';
import Glyph from '../ui/Glyph';
import ListRow from '../ui/ListRow';
import RoundGlyph from '../ui/RoundGlyph';

const AffectedHostRow: React.FC<{ host: AffectedHost }> = ({ host }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const gone = useStoreState(state =>
    isGone(selectFleet(state), host, state.clock.deviceTime),
  );

  return (
    <ListRow
      testID="affected-host-row"
      leading={<RoundGlyph glyph={gone ? 'server-off' : 'server-outline'} />}
      title={host.name ?? t('views.host')}
      titleLines={4}
      detail={gone ? t('host.gone.title') : undefined}
      tag={host.id}
      badge={<Glyph name="chevron-right" />}
      onPress={() => open.detail('Host', host)}
    />
  );
};

export default AffectedHostRow;
