import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../components/ui/Dialog';

/** Asks before the screen is left with unsaved changes. */
const DiscardGuard: React.FC<{ unsaved: boolean }> = ({ unsaved }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <Dialog
        title={t('connection.discard.title')}
        body={t('connection.discard.body')}
        confirm={{
          label: t('connection.discard.confirm'),
          tone: 'danger',
          onPress: () => navigation.dispatch(leaving),
        }}
        onCancel={() => setLeaving(undefined)}
      />
    )
  );
};

export default DiscardGuard;
