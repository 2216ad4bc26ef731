import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetCheckInStatusQuery } from '../../api/checkInApi';
import { Button } from '../../components/Button';
import { CrisisBanner } from '../../components/CrisisBanner';
import { EmptyState } from '../../components/EmptyState';
import { Headline } from '../../components/Headline';
import { PinnedArea } from '../../components/PinnedArea';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SafetyNotice } from './SafetyNotice';

export function CheckInResult({
  checkIn: { kind, score, maxScore, band },
  hasSelfHarmAnswer,
  copyright,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: status } = useGetCheckInStatusQuery();
  const nextKind = status?.due.find(dueKind => dueKind !== kind);
  const title = t('checkIn:result.title');
  const message =
    score === null
      ? t('checkIn:result.saved')
      : t('checkIn:result.scored', {
          score,
          maxScore,
          band: t(`checkIn:bands.${band}`).toLowerCase(),
        });
  const contactButton = (
    <Button
      label={t('actions.contactCareTeam')}
      icon="message-text-outline"
      variant="outline"
      onPress={() =>
        navigation.replace('Messages', {
          draft: t('checkIn:result.messageDraft'),
        })
      }
    />
  );

  return (
    <Screen
      title={t(`checkIn:kinds.${kind}.title`)}
      footer={
        <PinnedArea>
          {nextKind ? (
            <Button
              label={t('checkIn:result.next', {
                title: t(`checkIn:kinds.${nextKind}.title`),
              })}
              onPress={() =>
                navigation.replace('CheckInForm', { kind: nextKind })
              }
            />
          ) : null}
          <Button
            label={t('actions.done')}
            variant={nextKind ? 'text' : 'primary'}
            onPress={navigation.goBack}
          />
        </PinnedArea>
      }
    >
      {hasSelfHarmAnswer ? (
        <>
          <Headline title={title} subtitle={message} />
          <SafetyNotice />
          {contactButton}
        </>
      ) : (
        <>
          {score !== null && <CrisisBanner />}
          <EmptyState icon="check" title={title} message={message}>
            {contactButton}
          </EmptyState>
        </>
      )}
      {copyright ? (
        <Text variant="caption" color="textSecondary">
          {copyright}
        </Text>
      ) : null}
    </Screen>
  );
}
