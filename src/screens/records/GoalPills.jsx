import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';

export function GoalPills({ goals }) {
  if (goals.length === 0) {
    return null;
  }
  return (
    <Row wrap>
      {goals.map(goal => (
        <Pill key={goal} label={goal} icon="flag-outline" tone="primary" />
      ))}
    </Row>
  );
}
