import { useMemo } from 'react';
import { usePresetState } from '../../hooks/ui/usePreset';
import { sameView } from '../../rules/savedViews';
import { useSavedViewsQuery } from '../../store/savedViewsApi';
import type {
  HostChoice,
  ListView,
  SavedView,
  ViewScreen,
} from '../../types/savedView';

type Changes<Screen extends ViewScreen> = Partial<ListView<Screen>['filters']>;

export interface ListOptions<Screen extends ViewScreen> {
  /** Fixes the list to one host, whatever a saved view says. */
  host?: HostChoice;
  /** Each new one replaces all the filters. */
  preset?: Changes<Screen>;
  /** When the count that opened the list was read. */
  countedAt?: number;
}

export interface ListControl<Screen extends ViewScreen> {
  view: ListView<Screen>;
  hostFixed: boolean;
  /** Rises each time that all the filters are replaced, so that inputs can start afresh. */
  revision: number;
  savedViews: SavedView<Screen>[];
  /** The saved view that the list is showing, if any. */
  current?: SavedView<Screen>;
  filter(changes: Changes<Screen>): void;
  replaceFilters(filters: Changes<Screen>): void;
  sortBy(sort: ListView<Screen>['sort']): void;
  restore(saved: SavedView<Screen>): void;
}

interface Chosen<Screen extends ViewScreen> {
  filters?: Changes<Screen>;
  sort?: ListView<Screen>['sort'];
  restoredId?: string;
  revision: number;
}

/** A list's filters and sort, and its saved views. What the user has not chosen follows `usual`. */
export function useListView<Screen extends ViewScreen>(
  usual: ListView<Screen>,
  { host, preset }: ListOptions<Screen>,
): ListControl<Screen> {
  const [chosen, setChosen] = usePresetState(
    preset,
    (filters, was?: Chosen<Screen>) => ({
      ...was,
      filters,
      revision: (was?.revision ?? 0) + 1,
    }),
  );
  const replace = (parts: Partial<Chosen<Screen>>) =>
    setChosen(was => ({ ...was, ...parts, revision: was.revision + 1 }));

  const viewOf = ({ filters, sort }: Partial<Chosen<Screen>>) => ({
    screen: usual.screen,
    filters: { ...usual.filters, ...filters, ...host },
    sort: sort ?? usual.sort,
  });
  const view = viewOf(chosen);

  const { data: stored } = useSavedViewsQuery();
  const savedViews = useMemo(
    () =>
      (stored ?? []).filter(
        (saved): saved is SavedView<Screen> => saved.screen === usual.screen,
      ),
    [stored, usual.screen],
  );
  // Another host's view can lend this list its filters, but not its name.
  const isOfOtherHost = ({
    filters: { agentId, agentName },
  }: SavedView<Screen>) =>
    agentId !== undefined &&
    (agentId !== view.filters.agentId ||
      (agentName !== undefined && agentName !== view.filters.agentName));
  const alike = savedViews.filter(
    saved => !isOfOtherHost(saved) && sameView(viewOf(saved), view),
  );

  return {
    view,
    hostFixed: host !== undefined,
    revision: chosen.revision,
    savedViews,
    current: alike.find(({ id }) => id === chosen.restoredId) ?? alike[0],
    filter: changes =>
      setChosen(was => ({ ...was, filters: { ...was.filters, ...changes } })),
    replaceFilters: filters => replace({ filters }),
    sortBy: sort => setChosen(was => ({ ...was, sort })),
    restore: ({ id, filters, sort }) =>
      replace({ filters, sort, restoredId: id }),
  };
}
