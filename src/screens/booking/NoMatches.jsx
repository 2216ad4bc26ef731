import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ContactCareTeamButton } from '../../components/ContactCareTeamButton';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { getStateName } from '../../utils/usStates';

export function NoMatches({ matches, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const coverage = {
    state: getStateName(matches.state),
    payer: matches.payerName,
  };

  return (
    <Screen
      title={t('booking:matches.title')}
      headerAction={
        <IconButton
          icon="cog-outline"
          label={t('tabs.Settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      query={query}
      isFooterPlain
      footer={
        <>
          <Button
            label={t('booking:matches.editPreferences')}
            onPress={() => navigation.navigate('Preferences')}
          />
          <ContactCareTeamButton
            variant="outline"
            draft={t('booking:noMatches.draft', coverage)}
          />
        </>
      }
    >
      <EmptyState
        icon="account-search-outline"
        title={t('booking:noMatches.title')}
        message={t(`booking:noMatches.${matches.emptyReason}`, coverage)}
      />
    </Screen>
  );
}
