import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
  const [typed, setTyped] = useState(ruleId);
  const [refused, setRefused] = useState<string>();

  function apply() {
    const change = parseRuleId(typed);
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
        hint={t('alerts.rule.hint')}
        error={typed === refused ? t('alerts.rule.invalid') : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={apply}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
};

export default RuleDialog;
