import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { ListRow } from '../../../components/ListRow';
import { Stack } from '../../../components/Stack';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';

const STEP_NAMES = ['open', 'allow', 'return'];

/** `device` is camera, microphone or both. */
export function PermissionCard({ device }) {
  const { t } = useTranslation();

  return (
    <Card>
      <ListRow
        icon={device === 'microphone' ? 'microphone-off' : 'video-off-outline'}
        tone="warning"
        title={t(`visit:permission.titles.${device}`)}
        subtitle={t(`visit:permission.consequences.${device}`)}
      />
      <PermissionSteps device={device} />
    </Card>
  );
}

export function PermissionSteps({ device }) {
  const { t } = useTranslation();
  const [openSettings] = useAction(useServices().permissions.openSettings);
  const values = {
    context: Platform.OS,
    switches: t(`visit:permission.switches.${device}`),
  };

  return (
    <>
      <Stack gap="sm">
        {STEP_NAMES.map((stepName, index) => (
          <IconText
            key={stepName}
            icon={`numeric-${index + 1}-circle`}
            color="text"
            iconColor="primary"
          >
            {t(`visit:permission.steps.${stepName}`, values)}
          </IconText>
        ))}
      </Stack>
      <Button
        label={t('visit:permission.openSettings')}
        variant="tonal"
        isCompact
        onPress={openSettings}
      />
    </>
  );
}
