import { useSelector } from 'react-redux';

import { selectUser } from '../store/sessionSlice';

/** Returns the signed-in user, or null. */
export function useUser() {
  return useSelector(selectUser);
}
