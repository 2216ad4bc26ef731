const PIXEL_RATIO = 2;

let pendingLibrary;

function loadPdfJs() {
  pendingLibrary ??= new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.type = 'module';
    script.src = '/pdfjs/pdf.mjs';
    script.onload = () => resolve(globalThis.pdfjsLib);
    script.onerror = reject;
    document.head.append(script);
  });
  return pendingLibrary;
}

async function renderPage(page) {
  const { width } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: (PIXEL_RATIO * window.innerWidth) / width,
  });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.width = '100%';
  await page.render({ canvas, viewport }).promise;

  const { items } = await page.getTextContent();
  canvas.role = 'img';
  canvas.ariaLabel = items.map(item => item.str).join(' ');
  return canvas;
}

/** Resolves to one canvas for each page, labelled with the page's text. */
export async function renderPdfPages(url) {
  const pdfJs = await loadPdfJs();
  pdfJs.GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.mjs';
  const loadingTask = pdfJs.getDocument({ url, cMapUrl: '/pdfjs/cmaps/' });
  try {
    const pdf = await loadingTask.promise;
    return await Promise.all(
      Array.from({ length: pdf.numPages }, (_, index) =>
        pdf.getPage(index + 1).then(renderPage),
      ),
    );
  } finally {
    await loadingTask.destroy();
  }
}
