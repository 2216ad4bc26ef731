import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { IconText } from '../../../components/IconText';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { RefillCountStepper } from './RefillCountStepper';

export function buildOrderDefaults(refillsLeft) {
  return { refillsLeft, sendToPharmacy: true, isSentExternally: false };
}

/** Returns the request fields for the `values` of OrderFields, within the same `limits`. */
export function serializeOrder(values, limits) {
  const { isControlled, maxRefillCount, pharmacyName } = limits;
  const isSwitchOn = isControlled
    ? values.isSentExternally
    : values.sendToPharmacy;
  return {
    refillsLeft: Math.min(values.refillsLeft, maxRefillCount),
    sendToPharmacy: isSwitchOn && pharmacyName !== null,
    isSentExternally: isControlled && isSwitchOn,
  };
}

/** The refill count and delivery. `limits` is `{ isControlled, maxRefillCount, pharmacyName }`. */
export function OrderFields({ form, limits }) {
  const { t } = useTranslation();
  const { control } = form;
  const { isControlled, maxRefillCount, pharmacyName } = limits;
  const refillsField = useController({ control, name: 'refillsLeft' }).field;
  // Two fields, so that the default of one switch never counts as the other's confirmation.
  const emailField = useController({ control, name: 'sendToPharmacy' }).field;
  const externalField = useController({
    control,
    name: 'isSentExternally',
  }).field;
  const switchField = isControlled ? externalField : emailField;

  return (
    <Card>
      <RefillCountStepper
        count={Math.min(refillsField.value, maxRefillCount)}
        maxCount={maxRefillCount}
        onChange={refillsField.onChange}
      />
      <Divider />
      {pharmacyName === null ? (
        <IconText icon="store-alert-outline" color="warning">
          {t('medications:form.noPharmacy')}
        </IconText>
      ) : (
        <SwitchRow
          title={t(`medications:form.${switchField.name}.title`)}
          subtitle={t(`medications:form.${switchField.name}.subtitle`, {
            pharmacyName,
          })}
          isOn={switchField.value}
          onChange={switchField.onChange}
        />
      )}
    </Card>
  );
}
