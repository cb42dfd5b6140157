import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DetailBlock from '../../components/DetailBlock';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import Page from '../../components/ui/Page';
import { storedResult, withData } from '../../hooks/query/queryResult';
import { useSetReviewState } from '../../hooks/ui/useSetReviewState';
import { describeTarget } from '../../localization/describeInbox';
import type { ReviewTarget } from '../../services/workflows/inbox/review';
import { useOpenAlertsQuery, useRowAlertsQuery } from '../../store/inboxApi';
import type { ScreenProps } from '../../types/routes';
import InboxList from './InboxList';

/** The alerts of one Inbox row, from the device, so that it works offline. */
const InboxAlertsScreen: React.FC<ScreenProps<'InboxAlerts'>> = ({
  route: { params },
  navigation,
}) => {
  const { t } = useTranslation();
  const setState = useSetReviewState();
  const [limit, setLimit] = useState(50);
  const query = useRowAlertsQuery({ ...params, limit });
  const { rows, count = 0 } = query.data ?? {};
  const [newest] = rows ?? [];
  const ruleId =
    newest && 'ruleId' in newest.subject ? newest.subject.ruleId : undefined;
  const isOpen = !params.reviewedAt;
  const ofRule = useOpenAlertsQuery(undefined, { skip: !isOpen }).data?.find(
    ({ rule }) => rule && rule.id === ruleId,
  );

  const apply = (target: ReviewTarget) => async () => {
    if (await setState(target, isOpen ? 'reviewed' : 'open')) {
      navigation.goBack();
    }
  };

  return (
    <Page
      title={rows ? t('alerts.total', { count }) : t('common.tabs.Alerts')}
      subtitle={newest && describeTarget(t, newest)}
      onBack={navigation.goBack}
    >
      <InboxList
        result={withData(storedResult(query), rows)}
        empty={{ glyph: 'check-all', title: t('inbox.rowEmpty') }}
        onEndReached={() => rows?.length === limit && setLimit(limit * 2)}
        header={
          newest && (
            <DetailBlock>
              <ButtonRow>
                <Button
                  look="filled"
                  label={t(isOpen ? 'inbox.markThese' : 'inbox.unmarkThese', {
                    amount: count,
                  })}
                  onPress={apply({ ...newest, ...params, count })}
                />
                {ofRule && ofRule.count > count && (
                  <Button
                    label={t('inbox.markRule', { amount: ofRule.count })}
                    onPress={apply(ofRule)}
                  />
                )}
              </ButtonRow>
            </DetailBlock>
          )
        }
      />
    </Page>
  );
};

export default InboxAlertsScreen;
