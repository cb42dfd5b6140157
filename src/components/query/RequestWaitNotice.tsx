import { useIsFocused } from '@react-navigation/native';
import React, { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreState } from '../../hooks/query/useApp';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import Notice from '../ui/Notice';

const Countdown: React.FC<{ until: number }> = ({ until }) => {
  const { t } = useTranslation();
  const [, redraw] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.max(1, Math.ceil((until - Date.now()) / 1000));
  const body = t('failures.ownLimit.body');
  useAnnouncement(body);

  return (
    <Notice
      inset
      quiet
      tone="muted"
      glyph="timer-sand"
      title={t('failures.ownLimit.title', { seconds })}
      body={body}
    />
  );
};

/** Says so while the app's own request limit is what keeps the user waiting. */
const RequestWaitNotice: React.FC = () => {
  const until = useStoreState(({ status }) => status.nextTurn);
  return useIsFocused() && until !== undefined && <Countdown until={until} />;
};

export default RequestWaitNotice;
