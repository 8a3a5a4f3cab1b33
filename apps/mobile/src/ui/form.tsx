import { valibotResolver } from '@hookform/resolvers/valibot';
import { fieldMessage } from '@vigie/i18n';
import { useEffect, type ReactNode } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { GenericSchema } from 'valibot';
import { Chip, Choice } from './choices';
import { Field, type FieldProps } from './Field';
import { Inline } from './layout';
import { Notice } from './Notice';
import { TextField, type TextFieldProps } from './TextField';
import { useWords } from './words';

/** Holds the text as typed; its submit handler gets the values that the schema reads from it. */
export function useTypedForm<Typed extends FieldValues, Values>(
  schema: GenericSchema<Typed, Values>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): UseFormReturn<Typed, unknown, Values> {
  return useForm({ resolver: valibotResolver(schema), defaultValues });
}

export interface Draft<Typed> {
  value: Typed;
  set: (value: Typed) => void;
  clear: () => void;
}

/** A form that starts from a draft and keeps it up to date, so that leaving it loses nothing. */
export function useDraftForm<Typed extends FieldValues, Values>(
  draft: Draft<NoInfer<Typed>>,
  schema: GenericSchema<Typed, Values>,
): UseFormReturn<Typed, unknown, Values> & { discardDraft: () => void } {
  const form = useTypedForm(schema, draft.value as DefaultValues<Typed>);
  const { watch, getValues } = form;
  useEffect(() => {
    const { unsubscribe } = watch((_, { name }) => {
      try {
        if (name) draft.set(getValues());
      } catch {
        // With no room for the draft the text is still in the form, and sending it says what is wrong.
      }
    });
    return unsubscribe;
  }, [watch, getValues, draft]);
  return { ...form, discardDraft: () => draft.clear() };
}

interface Binding<Typed extends FieldValues, Values> {
  control: Control<Typed, unknown, Values>;
  name: FieldPath<Typed>;
}

export function useIssueWording(): (issue: string | undefined) => string | undefined {
  const { t, format } = useWords();
  return (issue) => (issue === undefined ? undefined : fieldMessage(t, format, issue));
}

export function FormField<Typed extends FieldValues, Values>({
  control,
  name,
  ...props
}: Binding<Typed, Values> & TextFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error = useIssueWording()(fieldState.error?.message);
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
      {...props}
    />
  );
}

interface Options<Option> {
  options: readonly Option[];
  labelOf: (option: Option) => string;
}

export function FormChips<Typed extends FieldValues, Values, Option extends string>(
  props: Binding<Typed, Values> & FieldProps & Options<Option>,
): ReactNode {
  const { control, name, options, labelOf, label } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={useIssueWording()(fieldState.error?.message)}>
      <Inline role="radiogroup" aria-label={label} gap="s" wrap>
        {options.map((option) => (
          <Chip
            key={option}
            label={labelOf(option)}
            checked={field.value === option}
            onPress={() => field.onChange(option)}
          />
        ))}
      </Inline>
    </Field>
  );
}

export function FormCheckbox<Typed extends FieldValues, Values>({
  control,
  name,
  label,
}: Binding<Typed, Values> & { label: string }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error = useIssueWording()(fieldState.error?.message);
  const checked = field.value === true;
  return (
    <>
      <Choice
        role="checkbox"
        label={label}
        checked={checked}
        onPress={() => field.onChange(!checked)}
      />
      {error !== undefined && !checked && <Notice tone="defect" text={error} />}
    </>
  );
}
