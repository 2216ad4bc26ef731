import { MAX_PINNED_FONT_SCALE } from '../theme/tokens';
import { MaxFontScaleContext } from './Text';

/** Limits the growth of text that never scrolls away, so it leaves room for the content. */
export function PinnedArea({ children }) {
  return (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
