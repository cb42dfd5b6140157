import type { TFunction } from 'i18next';
import React from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText';
import { useClock } from '../../hooks/query/useClock';
import { describeFailure } from '../../localization/describeFailure';
import { formatAge } from '../../localization/format';
import { alertFlow } from '../../rules/dashboard/health';
import { formatMoment, joinFacts } from '../../utils/format';
import type { Tiles } from './useTiles';

function wordsFor(
  t: TFunction,
  { data, failure, fetchedAt, old, unexplained }: Tiles['newestAlert'],
  now: number,
): { text: string; worrying: boolean } | undefined {
  if (unexplained) {
    const why = describeFailure(t, unexplained).title;
    return {
      text: joinFacts(t('dashboard.newestAlert.unknown'), why),
      worrying: true,
    };
  }
  if (data === null && !old) {
    return { text: t('dashboard.newestAlert.none'), worrying: true };
  }
  if (typeof data !== 'number' || fetchedAt === undefined) {
    return (
      failure && { text: t('dashboard.newestAlert.unknown'), worrying: false }
    );
  }
  // The flow is judged at the time of reading, because an age that kept growing would look like a stall.
  const flow = old ? 'old' : alertFlow(fetchedAt - data);
  const age = (old ? fetchedAt : Math.max(now, fetchedAt)) - data;
  return {
    text: t(`dashboard.newestAlert.${flow}`, {
      age: formatAge(t, flow === 'ahead' ? -age : age),
      time: formatMoment(fetchedAt, now),
    }),
    worrying: flow === 'silent' || flow === 'ahead',
  };
}

/** The age of the newest alert, which shows whether alerts are still arriving. */
const NewestAlert: React.FC<{ tile: Tiles['newestAlert'] }> = ({ tile }) => {
  const { t } = useTranslation();
  const words = wordsFor(t, tile, useClock().now);

  return words ? (
    <AppText kind="detail" tone={words.worrying ? 'caution' : 'muted'}>
      {words.text}
    </AppText>
  ) : null;
};

export default NewestAlert;
