import { useGetPlanQuery } from '../../api/recordsApi';
import { GoalPills } from '../records/GoalPills';

export function PlanGoals() {
  const { data: plan } = useGetPlanQuery();

  return <GoalPills goals={plan?.goals ?? []} />;
}
