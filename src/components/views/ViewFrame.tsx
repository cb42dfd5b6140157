import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListControl } from '../../hooks/useListView';
import type { Live } from '../../hooks/useLive';
import { GUTTER, space } from '../../styles/tokens';
import type { ViewScreen } from '../../types/savedView';
import { dotted, formatMoment } from '../../utils/format';
import RefreshButton from '../RefreshButton';
import AppText from '../ui/AppText';
import Page from '../ui/Page';
import SavedViewsButton from './SavedViewsButton';

/** Where a list stands: on a screen of its own, or inside another. */
export interface Placement {
  /** Gives the list its own title bar. */
  title?: string;
  /** Scrolls above the controls of a list that has no title bar. */
  header?: React.ReactNode;
  /** Called when the user refreshes the list. */
  onRefresh?(): void;
}

/** A list as a tab of Host detail. */
export interface HostListProps extends Omit<Placement, 'title'> {
  agentId: string;
  agentName?: string;
}

interface ViewFrameProps<Screen extends ViewScreen> {
  placement: Placement;
  control: ListControl<Screen>;
  live: Live<unknown>;
  /** How many rows there are, in words. */
  count?: string;
  sortButton: React.ReactNode;
  /** The list, given what has to scroll above its filters. */
  children(top: React.ReactNode): React.ReactNode;
}

/** Puts a list's count and buttons in the title bar, or under the header of the screen that it is in. */
function ViewFrame<Screen extends ViewScreen>({
  placement: { title, header },
  control,
  live,
  count,
  sortButton,
  children,
}: ViewFrameProps<Screen>) {
  const { t } = useTranslation();
  const summary = dotted(
    control.current?.name,
    count,
    count &&
      live.fetchedAt !== undefined &&
      t('views.asOf', { time: formatMoment(live.fetchedAt) }),
  );
  const buttons = (
    <>
      <SavedViewsButton control={control} />
      {sortButton}
      <RefreshButton live={live} />
    </>
  );

  return title ? (
    <Page title={title} subtitle={summary} actions={buttons}>
      {children(null)}
    </Page>
  ) : (
    children(
      <>
        {header}
        <View style={styles.bar}>
          <AppText kind="detail" tone="muted" style={styles.summary}>
            {summary}
          </AppText>
          {buttons}
        </View>
      </>,
    )
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: space(1),
  },
  summary: { flex: 1 },
});

export default ViewFrame;
