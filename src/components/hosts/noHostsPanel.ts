import type { TFunction } from 'i18next';
import type { Fleet } from '../../types/fleet';
import type { StatePanelProps } from '../ui/StatePanel';

/** Why there are no rows. Only a whole fleet can be said to have no match. */
export function noHostsPanel(
  t: TFunction,
  fleet: Fleet | undefined,
  failed: boolean,
  onClear: () => void,
): StatePanelProps {
  if (!fleet || (fleet.next && !failed)) {
    return { title: t('hosts.stillLooking') };
  }
  if (fleet.hosts.length === 0) {
    const why =
      fleet.access.agents === 'some' ? 'noneReadable' : 'noneEnrolled';
    return {
      glyph: 'server-off',
      ...t(`hosts.${why}`, { returnObjects: true }),
    };
  }
  return {
    glyph: 'magnify',
    ...t(`hosts.${fleet.whole ? 'noMatch' : 'notLoaded'}`, {
      returnObjects: true,
    }),
    actions: [{ label: t('hosts.showAll'), onPress: onClear }],
  };
}
