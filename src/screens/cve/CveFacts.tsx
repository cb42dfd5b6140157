import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DetailBlock from '../../components/DetailBlock';
import SeverityPill from '../../components/SeverityPill';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import FactRow from '../../components/ui/FactRow';
import Pill from '../../components/ui/Pill';
import { useReviewed } from '../../hooks/query/useInbox';
import { formatScore } from '../../localization/format';
import type { Cve, CveDetail } from '../../types/vulnerability';
import { excerpt } from '../../utils/text';

/** A kernel CVE's description can hold a whole stack trace. */
const OPENING_LENGTH = 400;

const CveFacts: React.FC<{ cve: Cve & Partial<CveDetail> }> = ({ cve }) => {
  const { t } = useTranslation();
  const isReviewed = useReviewed();
  const reviewed = cve.packages && isReviewed?.(cve.packages);
  const [unfolded, setUnfolded] = useState(false);
  const { severity, score, description = '' } = cve;
  const shown = unfolded ? description : excerpt(description, OPENING_LENGTH);

  return (
    <DetailBlock>
      <ButtonRow>
        <SeverityPill severity={severity} />
        <AppText weight="medium">{formatScore(t, score)}</AppText>
        {reviewed && (
          <Pill
            tone="good"
            glyph="check"
            label={t('vulnerabilities.review.reviewed')}
          />
        )}
      </ButtonRow>
      {shown ? (
        <AppText selectable>{shown}</AppText>
      ) : (
        cve.packages && (
          <AppText tone="muted">
            {t('vulnerabilities.cve.noDescription')}
          </AppText>
        )
      )}
      {shown !== description && (
        <Button
          look="bare"
          label={t('vulnerabilities.cve.readAll')}
          onPress={() => setUnfolded(true)}
        />
      )}
      <View>
        <FactRow flush label={t('vulnerabilities.cve.id')} value={cve.cveId} />
        {cve.advisory ? (
          <FactRow
            flush
            label={t('vulnerabilities.remedy.advisory')}
            value={cve.advisory}
          />
        ) : null}
      </View>
      {reviewed === false && (
        <AppText kind="detail" tone="muted">
          {t('vulnerabilities.cve.reviewHint')}
        </AppText>
      )}
    </DetailBlock>
  );
};

export default CveFacts;
