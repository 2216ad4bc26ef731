import { Button } from '../Button';
import { FormError } from './FormError';

/** The button that sends `form`, below the error of its last submission. */
export function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      <FormError form={form} />
      <Button requiresConnection {...buttonProps} />
    </>
  );
}
