import { useGetPlanQuery } from '../../api/recordsApi';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';

export function PlanGoals() {
  const { data: plan } = useGetPlanQuery();

  if (!plan?.goals.length) {
    return null;
  }
  return (
    <Row wrap>
      {plan.goals.map(goal => (
        <Pill key={goal} tone="primary" icon="flag-outline" label={goal} />
      ))}
    </Row>
  );
}
