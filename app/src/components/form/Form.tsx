import type { FieldErrors } from '@shotline/core/common/errors';
import { findFieldErrors } from '@shotline/core/common/validation';
import { FormikProvider, useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { View } from 'react-native';
import type { Schema } from 'yup';
import { useAdapters } from '@/hooks/useAppServices';
import { AppError, RequestError } from '@/lib/errors';
import { getFieldErrorText } from '@/lib/errorText';
import { FormStateContext } from './formState';
import { useFormDraft, type FormDraft } from './useFormDraft';

interface FormProps<Values, Payload> {
  /** JSON values, as typed. A field has the name of the payload property that it fills, which routes errors to it. */
  initialValues: Values;
  /** Converts typed values to the request body. */
  toPayload(values: Values): Payload;
  /** The core schema that the server applies to the same body. */
  schema: Schema;
  /** Adds or rewrites errors, for rules about typed text that the payload cannot express. */
  refineErrors?(fieldErrors: FieldErrors, values: Values): FieldErrors;
  /** A rejection is shown and the values stay. Resolving to false keeps the draft. */
  onSubmit(payload: Payload, values: Values): Promise<unknown>;
  /** Keeps the values across navigation and restarts until they are submitted. */
  draftKey?: string;
}

function toErrorTexts<Values>(fieldErrors: FieldErrors): FormikErrors<Values> {
  return Object.fromEntries(
    Object.entries(fieldErrors).map(([name, error]) => [name, getFieldErrorText(error)]),
  ) as FormikErrors<Values>;
}

function LoadedForm<Values extends FormikValues, Payload>({
  draft,
  toPayload,
  schema,
  refineErrors = (fieldErrors) => fieldErrors,
  onSubmit,
  children,
  ...props
}: PropsWithChildren<FormProps<Values, Payload> & { draft: FormDraft<Values> }>): ReactNode {
  const { crashReporter } = useAdapters();
  const [initialValues] = useState(props.initialValues);
  const [invalidFieldViews] = useState(() => new Set<View>());
  const [submitError, setSubmitError] = useState<unknown>(null);
  const [isDraftRestored, setIsDraftRestored] = useState(draft.restoredValues !== null);
  const [isPreparing, setIsPreparing] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const formik = useFormik<Values>({
    initialValues: { ...initialValues, ...draft.restoredValues },
    validateOnBlur: false,
    validateOnChange: hasSubmitted,
    validate(values) {
      setHasSubmitted(true);
      setSubmitError(null);
      return toErrorTexts(refineErrors(findFieldErrors(schema, toPayload(values)) ?? {}, values));
    },
    async onSubmit(values, { setErrors }) {
      try {
        if ((await onSubmit(toPayload(values), values)) !== false) await draft.closeDraft();
      } catch (error) {
        if (error instanceof RequestError && error.payload.fields)
          setErrors(toErrorTexts(refineErrors(error.payload.fields, values)));
        if (!(error instanceof AppError)) crashReporter.reportError(error);
        setSubmitError(error);
      }
    },
  });

  const { values, resetForm } = formik;
  useEffect(() => {
    draft.writeDraft(JSON.stringify(values) === JSON.stringify(initialValues) ? null : values);
  }, [draft, values, initialValues]);

  function discardDraft(): void {
    setIsDraftRestored(false);
    setHasSubmitted(false);
    resetForm({ values: initialValues });
  }

  return (
    <FormikProvider value={formik}>
      <FormStateContext
        value={{
          submitError,
          invalidFieldViews,
          isPreparing,
          setIsPreparing,
          draftKey: props.draftKey,
          isDraftRestored,
          discardDraft,
          closeDraft: draft.closeDraft,
        }}
      >
        {children}
      </FormStateContext>
    </FormikProvider>
  );
}

/** Formik state, validation by a core schema, server errors and draft storage. Fields read it from context. */
export function Form<Values extends FormikValues, Payload>(
  props: PropsWithChildren<FormProps<Values, Payload>>,
): ReactNode {
  const draft = useFormDraft<Values>(props.draftKey);
  return draft && <LoadedForm {...props} draft={draft} />;
}
