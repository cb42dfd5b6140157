import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCapabilities } from '../../hooks/query/useApp';
import { parseRuleId } from '../../rules/alerts';
import Dialog from '../ui/Dialog';
import TextField from '../ui/TextField';

interface RuleDialogProps {
  ruleId?: string;
  onChange(change: { ruleId?: string }): void;
  onClose(): void;
}

const RuleDialog: React.FC<RuleDialogProps> = ({
  ruleId = '',
  onChange,
  onClose,
}) => {
  const { t } = useTranslation();
  const capabilities = useCapabilities();
  const form = capabilities.numbered ? 'number' : 'uuid';
  const [typed, setTyped] = useState(ruleId);
  const [refused, setRefused] = useState<string>();

  function apply() {
    const change = parseRuleId(typed, capabilities);
    if (change) {
      onChange(change);
      onClose();
    } else {
      setRefused(typed);
    }
  }

  return (
    <Dialog
      title={t('alerts.rule.title')}
      confirm={{ label: t('alerts.rule.apply'), onPress: apply }}
      onCancel={onClose}
    >
      <TextField
        label={t('alerts.rule.label')}
        hint={t(`alerts.rule.${form}.hint`)}
        error={typed === refused ? t(`alerts.rule.${form}.invalid`) : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={apply}
        inputMode={capabilities.numbered ? 'numeric' : 'text'}
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
};

export default RuleDialog;
