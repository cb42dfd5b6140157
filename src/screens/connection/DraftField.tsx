import React from 'react';
import {
  type FieldPathByValue,
  useController,
  useFormContext,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField, { type TextFieldProps } from '../../components/ui/TextField';
import type { AddressProblem } from '../../rules/connection/address';
import type { CredentialProblem } from '../../rules/connection/credentials';
import type { HeaderProblem } from '../../rules/connection/extraHeaders';
import type { Draft } from './draft';

type TextPath = FieldPathByValue<Draft, string>;

interface DraftFieldProps extends TextFieldProps {
  name: TextPath;
  problemWith(
    text: string,
    draft: Draft,
  ): AddressProblem | CredentialProblem | HeaderProblem | undefined;
  /** The field that the keyboard's Next key moves to. */
  next?: TextPath;
}

/** A text field of the connection form. Its error shows on Test, and goes as soon as it is fixed. */
const DraftField: React.FC<DraftFieldProps> = ({
  name,
  problemWith,
  next,
  onChangeText,
  ...text
}) => {
  const { t } = useTranslation();
  const { setFocus, trigger } = useFormContext<Draft>();
  const { field, fieldState } = useController<Draft, TextPath>({
    name,
    rules: {
      validate(value, draft) {
        const problem = problemWith(value, draft);
        return problem && t(`connection.problem.${problem}`);
      },
    },
  });

  return (
    <TextField
      {...text}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={value => {
        onChangeText?.(value);
        field.onChange(value);
        if (fieldState.invalid) {
          trigger(name);
        }
      }}
      onBlur={() => field.value !== '' && trigger(name)}
      enterKeyHint={next ? 'next' : 'done'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => next && setFocus(next)}
    />
  );
};

export default DraftField;
