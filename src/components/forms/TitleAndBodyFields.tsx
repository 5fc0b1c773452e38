import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { TITLE_MAX_LENGTH } from '@lichthof/domain/core/text';
import { NEXT_FIELD_PROPS } from './Input';
import { FormTextField, type FormTextFieldProps } from './TextField';

type FieldOptions<Values extends FieldValues> = Omit<FormTextFieldProps<Values, Values>, 'control'>;

interface TitleAndBodyFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  title: FieldOptions<Values>;
  body: FieldOptions<Values>;
}

/** A single-line title whose return key leads to a multiline body. */
export function TitleAndBodyFields<Values extends FieldValues>({
  control,
  title,
  body,
}: TitleAndBodyFieldsProps<Values>): ReactNode {
  return (
    <>
      <FormTextField control={control} characterLimit={TITLE_MAX_LENGTH} {...NEXT_FIELD_PROPS} {...title} />
      <FormTextField control={control} multiline {...body} />
    </>
  );
}
