// Prepares a picked file for the crop editor, and removes the files that the screen is left with.
import { useEffect, useRef, useState } from 'react';
import { useStore } from '../../hooks/useStore';
import { discardFile } from '../../studies/temporaryFiles';
import { createCropPreview } from '../../studies/workingCopy';

/**
 * Returns `preview` or `error` (neither while it works), and `claimFiles()`. That returns true on
 * its first call only, and makes the caller responsible for the picked file and `preview.file`.
 */
export function useCropPreview(pickedImage) {
  const store = useStore();
  const [result, setResult] = useState({});
  const isClaimedRef = useRef(false);

  useEffect(() => {
    if (!pickedImage) return undefined;
    const { files } = store.services;
    let isCurrent = true;
    const preparation = createCropPreview(store, pickedImage).then(
      (preview) => ({ pickedImage, preview }),
      (error) => ({ pickedImage, error }),
    );
    preparation.then((outcome) => {
      if (outcome.error) discardFile(files, pickedImage.uri);
      if (isCurrent) setResult(outcome);
    });
    return () => {
      isCurrent = false;
      preparation.then(({ preview }) => {
        if (!preview || isClaimedRef.current) return;
        preview.remove();
        discardFile(files, pickedImage.uri);
      });
    };
  }, [store, pickedImage]);

  function claimFiles() {
    const isFirstClaim = !isClaimedRef.current;
    isClaimedRef.current = true;
    return isFirstClaim;
  }

  const { preview, error } = result.pickedImage === pickedImage ? result : {};
  return { preview, error, claimFiles };
}
