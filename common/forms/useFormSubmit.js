import { useRef, useState } from 'react';

/**
 * Validates and saves a form from useSchemaForm, once at a time. A failure keeps the input and appears under
 * its field, or else as `submitError`.
 */
export function useFormSubmit({ form, showFieldErrors }, saveValues) {
  const [submitError, setSubmitError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A ref as well as state, because a second tap and the navigation after a save both precede the next render.
  const isSubmittingRef = useRef(false);

  async function saveValidValues(values) {
    try {
      await saveValues(values);
    } catch (error) {
      if (!showFieldErrors(error)) setSubmitError(error);
    }
  }

  async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    setSubmitError(null);
    await form.handleSubmit(saveValidValues)();
    isSubmittingRef.current = false;
    setIsSubmitting(false);
  }

  return { form, submitForm, submitError, isSubmitting, isSubmittingRef };
}
