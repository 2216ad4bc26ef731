import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { removeFromOutbox, selectOutbox } from '../../store/messageOutbox';

/** Returns the outbox, and removes from it whatever `messages` shows that the server has. */
export function useUnsentMessages(patientId, messages) {
  const dispatch = useDispatch();
  const outbox = useSelector(state => selectOutbox(state, patientId));

  useEffect(() => {
    outbox
      .filter(entry => isDelivered(entry, messages))
      .forEach(entry => dispatch(removeFromOutbox(entry)));
  }, [dispatch, messages, outbox]);

  return outbox.filter(entry => !isDelivered(entry, messages));
}

function isDelivered({ idempotencyKey }, messages) {
  return messages.some(message => message.idempotencyKey === idempotencyKey);
}
