import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { downloadFile } from '../../store/downloadThunks';

/** Downloads `path` and returns `{ progress, uri, error }`. The file is deleted on unmount. */
export function usePdfDownload({ path, fileName }) {
  const dispatch = useDispatch();
  const { files } = useServices();
  const [progress, setProgress] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const download = dispatch(
      downloadFile({ path, fileName, signal, onProgress: setProgress }),
    ).then(
      uri => ({ uri }),
      error => ({ error }),
    );
    download.then(result => !signal.aborted && setOutcome(result));

    return () => {
      controller.abort();
      download.then(({ uri }) => uri && files.deleteDownload(uri));
    };
  }, [dispatch, files, path, fileName]);

  return { progress, ...outcome };
}
