import React from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../localization/describeFailure';
import type { Warned } from '../../types/dataWarning';
import Notice from '../ui/Notice';

/** Why data that is shown may not be the whole truth. */
const Warnings: React.FC<Warned & { inset?: boolean }> = ({
  warnings = [],
  inset,
}) => {
  const { t } = useTranslation();

  return warnings.map(warning => {
    const words = describeFailure(t, warning);
    return (
      <Notice
        key={words.body}
        inset={inset}
        tone="caution"
        glyph="alert-outline"
        {...words}
      />
    );
  });
};

export default Warnings;
