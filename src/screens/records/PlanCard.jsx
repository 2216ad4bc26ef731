import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useUser } from '../../hooks/useUser';

/** A preview of `plan`. `action` is an element beside the title. */
export function PlanCard({ plan, title, action }) {
  const { t } = useTranslation();
  const role = useUser()?.role;

  return (
    <Card>
      <SectionHeader isInCard title={title} action={action} />
      <Text variant="caption" color="textSecondary" numberOfLines={4}>
        {plan.summary || t('records:plan.noSummary', { context: role })}
      </Text>
      {plan.goals.length > 0 && (
        <Row wrap>
          {plan.goals.map(goal => (
            <Pill key={goal} label={goal} icon="flag-outline" tone="primary" />
          ))}
        </Row>
      )}
    </Card>
  );
}
