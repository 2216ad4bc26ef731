import { useTranslation } from 'react-i18next';

import { useGetInsuranceQuery } from '../../api/patientsApi';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useNow } from '../../hooks/useNow';
import { useVisitFormat } from '../../hooks/useVisitFormat';
import { BookingHero } from './BookingHero';
import { formatNameWithCredential } from './clinicianText';
import { NetworkPill } from './NetworkPill';

const MINUTE_MS = 60000;
const MEMBER_ID_SUFFIX_LENGTH = 4;

export function BookingSummary({ clinician, slot }) {
  const { t } = useTranslation();
  const { data: insurance } = useGetInsuranceQuery();
  const { visitType, joinLeadMin, changeNoticeMin } = clinician.bookingTerms;

  return (
    <>
      <BookingHero
        type={visitType}
        start={slot.start}
        durationMin={slot.durationMin}
      />
      <ListCard>
        <ListRow
          leading={
            <Avatar name={clinician.name} photoUrl={clinician.photoUrl} />
          }
          title={formatNameWithCredential(clinician)}
          subtitle={t(`booking:professions.${clinician.credential}`)}
        />
        {insurance && (
          <ListRow
            icon="shield-check-outline"
            title={insurance.payerName}
            subtitle={t('booking:confirm.memberIdEnding', {
              suffix: insurance.memberId.slice(-MEMBER_ID_SUFFIX_LENGTH),
            })}
            trailing={<NetworkPill isInNetwork={clinician.isInNetwork} />}
          />
        )}
        <ListRow
          icon="video-outline"
          title={t('booking:confirm.video')}
          subtitle={t('booking:confirm.joinFrom', {
            leadTime: t('minuteCount', { count: joinLeadMin }),
          })}
        />
      </ListCard>
      <Card>
        <ListRow
          title={t('booking:confirm.expect')}
          subtitle={t(`booking:confirm.${visitType}`)}
        />
      </Card>
      <ChangePolicy
        deadline={Date.parse(slot.start) - changeNoticeMin * MINUTE_MS}
      />
    </>
  );
}

function ChangePolicy({ deadline }) {
  const { t } = useTranslation();
  const { formatVisitTime } = useVisitFormat();
  const now = useNow(MINUTE_MS);

  return (
    <IconText icon="information-outline">
      {now < deadline
        ? t('booking:confirm.changeUntil', {
            time: formatVisitTime(deadline),
          })
        : t('booking:confirm.changeByCareTeam')}
    </IconText>
  );
}
