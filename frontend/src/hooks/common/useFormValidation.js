import { useState } from 'react';

/**
 * Hides a form's field errors until its first submission.
 *
 * @param {Record<string, string | null | false>} fieldErrors Each field's message; falsy if valid.
 */
export function useFormValidation(fieldErrors) {
  const [wasSubmitted, setWasSubmitted] = useState(false);

  /** Shows the errors from now on. Returns whether every field is valid. */
  function validateForm() {
    setWasSubmitted(true);
    return !Object.values(fieldErrors).some(Boolean);
  }

  return {
    getFieldError: (field) => (wasSubmitted && fieldErrors[field]) || null,
    validateForm,
    hideErrors: () => setWasSubmitted(false),
  };
}
