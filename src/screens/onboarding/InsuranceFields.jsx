import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { IconText } from '../../components/IconText';
import { CardPhotoField } from './CardPhotoField';
import { UNLISTED_PAYER_ID } from './useInsuranceForm';
import { FieldColumns } from '../../components/forms/FieldColumns';

const PRINTED_CODE_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
};

export function InsuranceFields({ form, payers }) {
  const { t } = useTranslation();
  const payerId = useWatch({ control: form.control, name: 'payerId' });
  const payerOptions = [
    ...payers.map(({ id, name }) => ({
      value: id,
      label: name,
      keywords: getAcronym(name),
    })),
    {
      value: UNLISTED_PAYER_ID,
      label: t('onboarding:insurance.unlisted'),
      isPinned: true,
    },
  ];

  return (
    <>
      <FormSelectField
        form={form}
        name="payerId"
        isRequired
        label={t('onboarding:insurance.payer')}
        placeholder={t('onboarding:insurance.payerPlaceholder')}
        options={payerOptions}
      />
      {payerId === UNLISTED_PAYER_ID && (
        <FormTextField
          form={form}
          name="unlistedPayerName"
          isRequired
          maxLength={100}
          label={t('onboarding:insurance.unlistedName')}
          hint={t('onboarding:insurance.unlistedHint')}
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('memberId')}
        />
      )}
      <FormTextField
        {...PRINTED_CODE_PROPS}
        form={form}
        name="memberId"
        isRequired
        label={t('onboarding:insurance.memberId')}
        hint={t('onboarding:insurance.memberIdHint')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('groupNumber')}
      />
      <FormTextField
        {...PRINTED_CODE_PROPS}
        form={form}
        name="groupNumber"
        maxLength={30}
        label={t('onboarding:insurance.groupNumber')}
        enterKeyHint="done"
      />
      <FieldFrame label={t('onboarding:card.title')}>
        <FieldColumns>
          <CardPhotoField form={form} name="cardFront" />
          <CardPhotoField form={form} name="cardBack" />
        </FieldColumns>
      </FieldFrame>
      <IconText icon="lock-outline">
        {t('onboarding:insurance.privacy')}
      </IconText>
    </>
  );
}

/** People search by the capitals of a name: BCBS finds Blue Cross Blue Shield. */
function getAcronym(name) {
  return name.replace(/[^A-Z]/g, '');
}
