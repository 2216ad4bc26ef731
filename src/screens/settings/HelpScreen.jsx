import { useTranslation } from 'react-i18next';

import { CrisisBanner } from '../../components/CrisisBanner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { PracticeContacts } from '../../components/PracticeContacts';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { CRISIS_URLS } from '../../utils/crisisLines';

const CRISIS_LINES = [
  { name: 'chat', icon: 'chat-outline', url: CRISIS_URLS.chat },
  { name: 'spanish', icon: 'translate', url: CRISIS_URLS.call },
  { name: 'veterans', icon: 'shield-star-outline', url: CRISIS_URLS.call },
  { name: 'emergency', icon: 'ambulance', url: CRISIS_URLS.emergency },
];

export function HelpScreen() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Screen title={t('settings:help.title')}>
      <SectionHeader title={t('settings:help.crisis')} />
      <CrisisBanner />
      <ListCard>
        {CRISIS_LINES.map(({ name, icon, url }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="info"
            title={t(`settings:help.lines.${name}.title`)}
            subtitle={t(`settings:help.lines.${name}.subtitle`)}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('settings:help.practice')} />
      <PracticeContacts />
      <Text variant="caption" color="textSecondary" align="center">
        {t('auth:welcome.betaNotice')}
      </Text>
    </Screen>
  );
}
