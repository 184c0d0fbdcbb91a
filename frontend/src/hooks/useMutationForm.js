import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../services/apiError';
import { deleteDraft, getDraft, saveDraft } from '../stores/draftStore';

/** The `meta` of a mutation that `useMutationForm` submits. */
export const FORM_META = { hasInlineError: true };

function useDraftSaving(form, draftId) {
  useEffect(() => {
    if (!draftId) return undefined;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => saveDraft(draftId, values),
    });
  }, [form, draftId]);
}

/**
 * A form that validates with `schema` and sends the parsed values to `mutation`. A failed request
 * keeps the input, and shows its message at the field it names or else at `errorField`.
 * With a `draftId`, unsent input is restored when the form mounts again.
 */
export function useMutationForm({
  schema,
  defaultValues,
  draftId,
  mutation,
  errorField,
  onSuccess,
}) {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: getDraft(draftId) ?? defaultValues,
  });
  const isSubmittingRef = useRef(false);
  useDraftSaving(form, draftId);

  function handleSuccess(result) {
    if (draftId) deleteDraft(draftId);
    onSuccess?.(result);
  }

  function showError(error) {
    // Being offline is reported by a toast.
    if (error.isOffline) return;
    const name = Object.keys(defaultValues).find((key) => error.fields?.[key]) ?? errorField;
    form.setError(name, {
      type: error.code,
      message: error.fields?.[name] ?? getErrorMessage(error),
    });
  }

  const sendValues = (values) => mutation.mutateAsync(values).then(handleSuccess, showError);

  async function submit() {
    // A Hangul keyboard can report one Enter twice, with no render in between.
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(sendValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  /** Returns an `onSubmitEditing` handler. Its event includes a syllable still being composed. */
  const submitFromField = (name) => (event) => {
    form.setValue(name, event.nativeEvent.text);
    return submit();
  };

  return { form, submit, submitFromField };
}
