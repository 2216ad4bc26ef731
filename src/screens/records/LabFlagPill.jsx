import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';

const FLAG_APPEARANCES = {
  normal: { icon: 'check', tone: 'success' },
  high: { icon: 'arrow-up', tone: 'warning' },
  low: { icon: 'arrow-down', tone: 'warning' },
};

export function LabFlagPill({ flag }) {
  const { t } = useTranslation();

  return (
    <Pill label={t(`records:labs.flags.${flag}`)} {...FLAG_APPEARANCES[flag]} />
  );
}
