import React from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { version } from '../../package.json';
import { useCopy } from '../hooks/ui/useCopy';
import { joinFacts } from '../utils/format';
import Button from './ui/Button';

/** Copies an error's name and stack frames, for a bug report. */
const CopyTraceButton: React.FC<{ trace?: string }> = ({ trace }) => {
  const { t } = useTranslation();
  const copy = useCopy();

  return trace ? (
    <Button
      look="bare"
      glyph="content-copy"
      label={t('common.crash.copy')}
      onPress={() =>
        copy(
          `${joinFacts(t('common.appName'), version, Platform.OS)}\n${trace}`,
        )
      }
    />
  ) : null;
};

export default CopyTraceButton;
