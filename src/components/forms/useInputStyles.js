import { createStyleHook } from '../../theme/createStyleHook';
import { radius, sizes } from '../../theme/tokens';

/** The outlined box that text and select fields share. */
export const useInputStyles = createStyleHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
}));
