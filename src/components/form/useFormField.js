import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useRevealField } from './FormScrollView';

/**
 * Connects a field to the surrounding form. Attach `containerRef` to its view, and `inputRef` to its text input
 * if it has one: when it is the first invalid field, it is scrolled into view and focused.
 */
export function useFormField(name) {
  const { field, fieldState } = useController({ name });
  const { value, onChange, ref: registerFocusTarget } = field;
  const revealField = useRevealField();
  const containerRef = useRef(null);
  const inputRef = useRef(null);

  useEffect(() => {
    registerFocusTarget({
      focus() {
        if (containerRef.current) revealField(containerRef.current);
        inputRef.current?.focus();
      },
    });
  }, [registerFocusTarget, revealField]);

  return { value, setValue: onChange, errorMessage: fieldState.error?.message, containerRef, inputRef };
}
