import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../services/apiError';

/** The `meta` of a mutation that `useMutationForm` submits. */
export const FORM_META = { hasInlineError: true };

/**
 * A form that validates with `schema` and sends the parsed values to `mutation`. A failed request
 * keeps the input, and shows its message at the field it names or else at `errorField`.
 */
export function useMutationForm({ schema, defaultValues, mutation, errorField, onSuccess }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const isSubmittingRef = useRef(false);

  function showError(error) {
    // Being offline is reported by a toast.
    if (error.isOffline) return;
    const name = Object.keys(defaultValues).find((key) => error.fields?.[key]) ?? errorField;
    form.setError(name, {
      type: error.code,
      message: error.fields?.[name] ?? getErrorMessage(error),
    });
  }

  const sendValues = (values) => mutation.mutateAsync(values).then(onSuccess, showError);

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
