import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { getStateName } from '../../../utils/usStates';
import { useIsLargeText } from '../../../theme/useIsLargeText';

export const AVATAR_SIZE = 60;
// A longer name would push the tabs off a small screen.
const MAX_TITLE_LENGTH = 24;

export function ChartHeader({ chart: { patient, insurance } }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { name, age, state, allergies } = patient;
  const coverage =
    insurance &&
    t(`chart:insurance.${insurance.verified}`, { payer: insurance.payerName });
  const noAllergiesKey =
    allergies === null ? 'chart:allergies.notRecorded' : 'chart:allergies.none';

  return (
    <Row gap="md">
      {!isLargeText && <Avatar name={name} size={AVATAR_SIZE} />}
      <Stack fill>
        <Text
          role="heading"
          variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {[age, getStateName(state), coverage].filter(Boolean).join(' · ')}
        </Text>
        {allergies ? (
          <Text variant="captionBold" color="danger">
            {t('chart:allergies.listed', { allergies })}
          </Text>
        ) : (
          <Text
            variant="caption"
            color={allergies === null ? 'warning' : 'textSecondary'}
          >
            {t(noAllergiesKey)}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
