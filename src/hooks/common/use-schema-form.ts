import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { getApiFailure } from '@/api/api-failure';
import { translateFailure } from '@/locales/i18n';

/** A react-hook-form form validated by `schema`. A check without a message of its own gets a translated one. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) {
  const { t } = useTranslation();

  function translateIssue(issue: z.core.$ZodRawIssue): string {
    if (issue.input === '' || issue.input === undefined || issue.input === null) return t('problems.required');
    if (issue.code === 'too_big' && issue.origin === 'string')
      return t('common.maxLength', { count: Number(issue.maximum) });
    if (issue.code === 'too_big') return t('common.maxValue', { count: Number(issue.maximum) });
    if (issue.code === 'too_small' && issue.origin === 'number')
      return t('common.minValue', { count: Number(issue.minimum) });
    if (issue.code === 'invalid_format' && issue.format === 'email') return t('common.invalidEmail');
    return t('problems.invalid');
  }

  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: translateIssue }),
    defaultValues,
  });
  // `form` keeps its identity when its state changes, so React Compiler would return a stale `form.formState`.
  const formState = useFormState({ control: form.control });

  /** Shows the field errors of a 422 beside their fields. Pass it as a mutation's `onError`. */
  function showFieldErrors(error: unknown) {
    for (const { field, code } of getApiFailure(error).fieldErrors) {
      if (field in form.getValues()) form.setError(field as Path<Input>, { message: translateFailure(code) });
    }
  }

  /** Returns a press handler that validates the form and then calls `onValid`. */
  function createSubmitHandler(onValid: (values: Output) => void) {
    return () => void form.handleSubmit(onValid)();
  }

  return { ...form, formState, showFieldErrors, createSubmitHandler };
}
