import type { TFunction } from 'i18next';
import React from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText';
import { describeFailure } from '../../localization/describeFailure';
import { formatAge } from '../../localization/formatAge';
import { alertFlow } from '../../rules/health';
import { dotted, formatMoment } from '../../utils/format';
import type { Tiles } from './useTiles';

function wordsFor(
  t: TFunction,
  { data, failure, fetchedAt, oldSince, untold }: Tiles['newestAlert'],
): { text: string; worrying: boolean } | undefined {
  if (untold) {
    const why = describeFailure(t, untold).title;
    return {
      text: dotted(t('dashboard.newestAlert.unknown'), why),
      worrying: true,
    };
  }
  if (data === null && oldSince === undefined) {
    return { text: t('dashboard.newestAlert.none'), worrying: true };
  }
  if (typeof data !== 'number' || fetchedAt === undefined) {
    return (
      failure && { text: t('dashboard.newestAlert.unknown'), worrying: false }
    );
  }
  // The age at the time of reading: one that went on growing would look like a stall.
  const age = fetchedAt - data;
  const flow = oldSince === undefined ? alertFlow(age) : 'old';
  return {
    text: t(`dashboard.newestAlert.${flow}`, {
      age: formatAge(t, flow === 'ahead' ? -age : age),
      time: formatMoment(fetchedAt),
    }),
    worrying: flow === 'silent' || flow === 'ahead',
  };
}

/** Tells a stalled pipeline from a quiet day. */
const NewestAlert: React.FC<{ tile: Tiles['newestAlert'] }> = ({ tile }) => {
  const { t } = useTranslation();
  const words = wordsFor(t, tile);

  return words ? (
    <AppText kind="detail" tone={words.worrying ? 'caution' : 'muted'}>
      {words.text}
    </AppText>
  ) : null;
};

export default NewestAlert;
