import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isEnabled`, the header button, the hardware button and the swipe call `onBack` instead of leaving. */
export function useBackOverride(isEnabled, onBack) {
  const navigation = useNavigation();

  usePreventRemove(useIsFocused() && isEnabled, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type)
      ? onBack()
      : navigation.dispatch(action),
  );
}
