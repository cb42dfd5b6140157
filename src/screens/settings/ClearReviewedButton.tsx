import { millisecondsInDay } from 'date-fns/constants';
import { startOfHour } from 'date-fns/startOfHour';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';
import Dialog from '../../components/ui/Dialog';
import { useSnack } from '../../contexts/SnackContext';
import { useClock } from '../../hooks/query/useClock';
import { useWorkflow } from '../../hooks/ui/useWorkflow';
import { removeReviewedAlertsBefore } from '../../services/storage/inbox/items';
import { useOldReviewedAlertsQuery } from '../../store/inboxApi';
import Note from './Note';

const KEPT_DAYS = 30;

/** Deletes reviewed alerts that are over 30 days old, after a question. Nothing else ever deletes them. */
const ClearReviewedButton: React.FC = () => {
  const { t } = useTranslation();
  const run = useWorkflow();
  const snack = useSnack();
  const [asking, setAsking] = useState(false);
  const before =
    startOfHour(useClock().now).getTime() - KEPT_DAYS * millisecondsInDay;
  const { data: count = 0 } = useOldReviewedAlertsQuery(before);

  function clear() {
    setAsking(false);
    run(async ({ database }) => {
      await database.write(['inbox'], db =>
        removeReviewedAlertsBefore(db, before),
      );
      snack({ text: t('settings.clear.done', { count }) });
    });
  }

  return (
    <>
      <Note>{t('settings.clear.note', { count, days: KEPT_DAYS })}</Note>
      <Button
        label={t('settings.clear.button')}
        disabled={count === 0}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t('settings.clear.title', { count })}
          body={t('settings.clear.body')}
          confirm={{
            label: t('settings.clear.confirm'),
            tone: 'danger',
            onPress: clear,
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default ClearReviewedButton;
