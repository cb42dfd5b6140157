import type { TFunction } from 'i18next';
import { isUnfinished } from '../../rules/hosts/merge';
import type { StatePanelProps } from '../ui/StatePanel';
import type { HostList } from './useHostList';

function whyNoMatch({ complete, criteria }: HostList) {
  if (!complete) {
    return 'notLoaded';
  }
  if (criteria.outage?.hosts.length === 0) {
    return 'outageOver';
  }
  return criteria.keepsDropping ? 'noneKeepDropping' : 'noMatch';
}

const WHY_EMPTY = {
  all: 'noneEnrolled',
  some: 'noneReadable',
  none: 'noneReadable',
  unknown: 'noneListed',
} as const;

/** Why there are no rows. Only a whole fleet can be said to have no match. */
export function noHostsPanel(
  t: TFunction,
  list: HostList,
  onClear: () => void,
): StatePanelProps {
  const { fleet, result } = list;
  if (!fleet || (isUnfinished(fleet) && !result.failure)) {
    return { title: t('hosts.stillLooking') };
  }
  if (fleet.whole && fleet.hosts.length === 0) {
    const why = WHY_EMPTY[fleet.access?.agents ?? 'unknown'];
    return {
      glyph: 'server-off',
      ...t(`hosts.${why}`, { returnObjects: true }),
    };
  }
  return {
    glyph: 'magnify',
    ...t(`hosts.${whyNoMatch(list)}`, { returnObjects: true }),
    actions: [{ label: t('hosts.showAll'), onPress: onClear }],
  };
}
