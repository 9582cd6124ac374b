// Renders the current view to a file for the zoom viewer, and removes the file afterwards.
import { useCallback, useEffect, useState } from 'react';
import { getErrorMessage } from '../../content/errorMessages';
import { useBlockingAction } from '../../hooks/useBlockingAction';
import { useStore } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { renderZoomFile } from '../../studies/renderZoomFile';

export function useZoom({ openedStudy, view$ }) {
  const store = useStore();
  const showToast = useToast();
  const [zoomFile, setZoomFile] = useState(null);

  const { runAction, isPending, error } = useBlockingAction(async () => {
    setZoomFile(await renderZoomFile(store, openedStudy, view$.peek()));
  });
  const closeZoom = useCallback(() => setZoomFile(null), []);

  useEffect(() => () => zoomFile?.remove(), [zoomFile]);
  useEffect(() => {
    if (error) showToast(getErrorMessage(error).title);
  }, [error, showToast]);

  return { uri: zoomFile?.uri, isRendering: isPending, openZoom: runAction, closeZoom };
}
