import { useSelector } from 'react-redux';

import { selectIsOffline } from '../store/deviceSlice';

export function useIsOffline() {
  return useSelector(selectIsOffline);
}
