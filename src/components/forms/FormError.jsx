import { useFormState } from 'react-hook-form';

import { ErrorBanner } from '../ErrorBanner';

/** The error of `form`'s last submission that belongs to no single field. */
export function FormError({ form }) {
  const { errors } = useFormState({ control: form.control });

  return <ErrorBanner message={errors.root?.server?.message} />;
}
