import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useUser } from '../../hooks/useUser';
import { GoalPills } from './GoalPills';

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
      <GoalPills goals={plan.goals} />
    </Card>
  );
}
