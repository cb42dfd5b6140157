import React, { useContext } from 'react';
import {
  type FieldPathByValue,
  useController,
  useFormContext,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField, { type TextFieldProps } from '../../components/ui/TextField';
import type { english } from '../../localization/english';
import type { Draft } from './draft';
import ScrollTarget from './ScrollTarget';
import { FormScrollContext } from './useFormScroll';

type TextPath = FieldPathByValue<Draft, string>;

export type FieldProblem = keyof typeof english.connection.problem | undefined;

interface DraftFieldProps extends TextFieldProps {
  name: TextPath;
  problemWith(text: string, draft: Draft): FieldProblem | Promise<FieldProblem>;
  /** Fills the gaps in a problem's message. */
  problemValues?: Record<string, number>;
  /** The field that the keyboard's Next key moves to. */
  next?: TextPath;
}

/** A text field of the connection form. Its error shows on Test, and goes as soon as it is fixed. */
const DraftField: React.FC<DraftFieldProps> = ({
  name,
  problemWith,
  problemValues,
  next,
  onChangeText,
  ...text
}) => {
  const { t } = useTranslation();
  const scroll = useContext(FormScrollContext);
  const { setFocus, trigger } = useFormContext<Draft>();
  const { field, fieldState } = useController<Draft, TextPath>({
    name,
    rules: {
      async validate(value, draft) {
        const problem = await problemWith(value, draft);
        return (
          problem &&
          t(`connection.problem.${problem}`, { replace: problemValues })
        );
      },
    },
  });

  return (
    <ScrollTarget
      ids={
        fieldState.invalid ? [name, `${name.split('.')[0]} invalid`] : [name]
      }
    >
      <TextField
        {...text}
        ref={field.ref}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={value => {
          scroll?.typingIn(name);
          onChangeText?.(value);
          field.onChange(value);
          if (fieldState.invalid) {
            trigger(name);
          }
        }}
        onFocus={() => scroll?.typingIn(name)}
        onBlur={() => {
          scroll?.left(name);
          if (field.value !== '') {
            trigger(name);
          }
        }}
        enterKeyHint={next ? 'next' : 'done'}
        submitBehavior={next ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => next && setFocus(next)}
      />
    </ScrollTarget>
  );
};

export default DraftField;
