import { useTranslation } from 'react-i18next';

import { getStateOptions } from '../../utils/usStates';
import { FormSelectField } from './FormSelectField';

/** A searchable choice of US state, bound to `state` in `form`. The value is a postal code. */
export function StateField({ form, ...fieldProps }) {
  const { t } = useTranslation();

  return (
    <FormSelectField
      form={form}
      name="state"
      isRequired
      label={t('onboarding:details.state')}
      placeholder={t('onboarding:details.statePlaceholder')}
      options={getStateOptions()}
      {...fieldProps}
    />
  );
}
