// A decorative, icon-sized picture of a mode, harmony type or guide type.
import { useEffect, useState } from 'react';
import { useStore } from '../hooks/useStore';
import { renderThumbnailUri } from '../rendering/illustrations/renderThumbnailUri';
import { enqueueFrameTask } from './enqueueFrameTask';
import { ThumbnailImage } from './ThumbnailImage';

const urisByEntryId = new Map();

/** @param entryId must stay the same while the component is mounted */
export function IllustrationThumbnail({ entryId, style }) {
  const { renderer } = useStore();
  const [uri, setUri] = useState(urisByEntryId.get(entryId));

  useEffect(() => {
    if (uri) return undefined;
    // A thumbnail renders on the CPU, and a list mounts many at once.
    return enqueueFrameTask(() => {
      urisByEntryId.set(entryId, renderThumbnailUri(renderer, entryId));
      setUri(urisByEntryId.get(entryId));
    });
  }, [renderer, entryId, uri]);

  return <ThumbnailImage uri={uri} style={style} />;
}
