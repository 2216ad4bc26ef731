import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenEmbeddedLink } from '../../hooks/useOpenEmbeddedLink';
import { useServices } from '../../hooks/useServices';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import { Pill } from '../Pill';
import { PinnedArea } from '../PinnedArea';

/** The pages of the local PDF at `uri`, with a floating page number. */
export function PdfPages({ uri, onOpen, onError }) {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const styles = useStyles();
  const openLink = useOpenEmbeddedLink();
  const [position, setPosition] = useState(null);

  function handlePageChange(nextPosition) {
    if (position === null) {
      onOpen?.();
    }
    setPosition(nextPosition);
  }

  return (
    <>
      <PdfView
        uri={uri}
        onPageChange={handlePageChange}
        onError={onError}
        onPressLink={openLink}
        style={styles.pages}
      />
      {position && (
        <View style={styles.pageNumber}>
          <PinnedArea>
            <Pill label={t('records:pdf.position', position)} tone="primary" />
          </PinnedArea>
        </View>
      )}
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  pages: { flex: 1, backgroundColor: colors.border },
  pageNumber: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
}));
