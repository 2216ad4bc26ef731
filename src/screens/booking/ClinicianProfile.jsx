import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useGetAssessmentQuery } from '../../api/assessmentApi';
import { Avatar } from '../../components/Avatar';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { SkeletonBlock } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius } from '../../theme/tokens';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { useIsShortScreen } from '../../theme/useIsShortScreen';
import {
  formatNameWithCredential,
  formatProfessionAndLanguages,
} from './clinicianText';
import { NetworkPill } from './NetworkPill';

const AVATAR_SIZE = 76;
// With large text the name wraps below the photo.
const MIN_NAME_WIDTH = 180;
const MAX_TITLE_LENGTH = 24;
const BIO_PREVIEW_LENGTH = 125;
// Keeps the open times in view.
const SHORT_SCREEN_BIO_PREVIEW_LENGTH = 70;

export function ClinicianProfile({ clinician }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const concerns = useGetAssessmentQuery().data?.answers.concerns ?? [];
  const hasSmallName =
    useIsNarrowScreen() || clinician.name.length > MAX_TITLE_LENGTH;

  return (
    <>
      <Row wrap gap="lg">
        <Avatar
          name={clinician.name}
          photoUrl={clinician.photoUrl}
          size={AVATAR_SIZE}
        />
        <Stack
          gap="xs"
          align="flex-start"
          style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
        >
          <Text role="heading" variant={hasSmallName ? 'heading' : 'title'}>
            {formatNameWithCredential(clinician)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatProfessionAndLanguages(clinician)}
          </Text>
          <NetworkPill isInNetwork={clinician.isInNetwork} />
        </Stack>
      </Row>
      <Bio text={clinician.bio} />
      <Row wrap>
        {clinician.specialties.map(specialty => (
          <Pill
            key={specialty}
            label={t(`booking:specialties.${specialty}`)}
            {...(concerns.includes(specialty) && {
              icon: 'check',
              tone: 'primary',
            })}
          />
        ))}
      </Row>
    </>
  );
}

function Bio({ text }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const previewLength = useIsShortScreen()
    ? SHORT_SCREEN_BIO_PREVIEW_LENGTH
    : BIO_PREVIEW_LENGTH;

  if (text.length <= previewLength) {
    return <Text color="textSecondary">{text}</Text>;
  }
  const preview = text.slice(0, previewLength).replace(/[.,]?\s+\S*$/, '…');
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Text color="textSecondary">
        {isExpanded ? text : preview}{' '}
        <Text variant="label" color="primary">
          {t(isExpanded ? 'booking:detail.less' : 'booking:detail.more')}
        </Text>
      </Text>
    </Touchable>
  );
}

export function ClinicianProfileSkeleton() {
  return (
    <>
      <Row gap="lg">
        <SkeletonBlock
          width={AVATAR_SIZE}
          height={AVATAR_SIZE}
          borderRadius={radius.pill}
        />
        <Stack fill gap="sm">
          <SkeletonBlock width="80%" height={24} />
          <SkeletonBlock width="60%" />
        </Stack>
      </Row>
      <SkeletonBlock height={66} />
      <SkeletonBlock width="70%" height={26} />
      <SkeletonBlock width="30%" height={24} />
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1 },
});
