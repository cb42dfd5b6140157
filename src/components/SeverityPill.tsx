import React from 'react';
import { useTranslation } from 'react-i18next';
import type { AlertBand } from '../types/alert';
import type { Severity } from '../types/vulnerability';
import Pill, { type StatusStyle } from './ui/Pill';

/** For alert bands and vulnerability severities alike. */
export const SEVERITY_STYLES: Record<Severity | AlertBand, StatusStyle> = {
  Critical: { tone: 'danger', glyph: 'alert-octagon' },
  High: { tone: 'caution', glyph: 'alert' },
  Medium: { tone: 'ink', glyph: 'alert-circle-outline' },
  Low: { tone: 'muted', glyph: 'information-outline' },
  Informational: { tone: 'muted', glyph: 'message-text-outline' },
  Unrated: { tone: 'muted', glyph: 'help-circle-outline' },
};

const SeverityPill: React.FC<{ severity: Severity | AlertBand }> = ({
  severity,
}) => {
  const { t } = useTranslation();

  return (
    <Pill
      {...SEVERITY_STYLES[severity]}
      label={t(`common.severity.${severity}`)}
    />
  );
};

export default SeverityPill;
