import { useState } from 'react';

import { DecisionSheet } from './DecisionSheet';
import { PendingRefillCard } from './PendingRefillCard';

/** The sheet is outside the cards, so that it can explain a request that was decided elsewhere. */
export function PendingRefills({ refills, empty }) {
  const [decision, setDecision] = useState(null);

  return (
    <>
      {refills.length === 0 && empty}
      {refills.map(refill => (
        <PendingRefillCard
          key={refill.id}
          refill={refill}
          onDecide={status => setDecision({ refill, status, isVisible: true })}
        />
      ))}
      {decision && (
        <DecisionSheet
          key={decision.refill.id}
          {...decision}
          onClose={() => setDecision({ ...decision, isVisible: false })}
        />
      )}
    </>
  );
}
