import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { renderPdfPages } from './renderPdfPages';

export function PdfView({ uri, style, onPageChange, onError }) {
  const pagesRef = useRef(null);

  const showPages = useEffectEvent(canvases => {
    pagesRef.current?.replaceChildren(...canvases);
    onPageChange({ page: 1, pageCount: canvases.length });
  });
  const reportError = useEffectEvent(error => onError(error));

  useEffect(() => {
    renderPdfPages(uri).then(
      canvases => showPages(canvases),
      error => reportError(error),
    );
  }, [uri]);

  function reportPage({ nativeEvent }) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const pageCount = pagesRef.current.childElementCount;
    const scrollFraction =
      contentOffset.y / (contentSize.height - layoutMeasurement.height) || 0;
    const page = 1 + Math.round(scrollFraction * (pageCount - 1));
    onPageChange({ page, pageCount });
  }

  return (
    <ScrollView
      tabIndex={0}
      scrollEventThrottle={100}
      onScroll={reportPage}
      style={style}
    >
      <View ref={pagesRef} style={styles.pages} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pages: { gap: 10 } });
