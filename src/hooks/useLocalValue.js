import { useDispatch, useSelector } from 'react-redux';

import { localValueChanged, selectLocalValue } from '../store/localValuesSlice';

/** Like useState, but the value survives a restart. Setting undefined removes it. */
export function useLocalValue(name) {
  const dispatch = useDispatch();

  return [
    useSelector(state => selectLocalValue(state, name)),
    value => dispatch(localValueChanged({ name, value })),
  ];
}
