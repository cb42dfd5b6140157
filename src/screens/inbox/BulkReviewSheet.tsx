import React from 'react';
import { useTranslation } from 'react-i18next';
import QueryList from '../../components/query/QueryList';
import ListRow from '../../components/ui/ListRow';
import Pill from '../../components/ui/Pill';
import RoundGlyph from '../../components/ui/RoundGlyph';
import Sheet from '../../components/ui/Sheet';
import { storedResult } from '../../hooks/query/queryResult';
import { useSetReviewState } from '../../hooks/ui/useSetReviewState';
import { describeTarget } from '../../localization/describeInbox';
import { useOpenAlertsQuery } from '../../store/inboxApi';
import type { OpenAlerts } from '../../types/inbox';

/** Reviews every open alert, or those of one rule on all hosts, as one change. */
const BulkReviewSheet: React.FC<{ onClose(): void }> = ({ onClose }) => {
  const { t } = useTranslation();
  const setState = useSetReviewState();
  const query = useOpenAlertsQuery();

  const renderChoice = ({ item }: { item: OpenAlerts }) => (
    <ListRow
      leading={
        <RoundGlyph glyph={item.rule ? 'check' : 'check-all'} tone="accent" />
      }
      title={describeTarget(t, item)}
      titleLines={2}
      detail={item.rule?.title}
      badge={
        <Pill
          tone="ink"
          glyph="layers-outline"
          label={t('alerts.total', { count: item.count })}
        />
      }
      onPress={() => {
        onClose();
        setState(item, 'reviewed');
      }}
    />
  );

  return (
    <Sheet tall title={t('inbox.bulk.title')} onClose={onClose}>
      <QueryList
        result={storedResult(query)}
        renderItem={renderChoice}
        empty={{ title: t('common.loading') }}
      />
    </Sheet>
  );
};

export default BulkReviewSheet;
