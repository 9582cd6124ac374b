// A decorative, icon-sized preview of one of a study's stored maps.
import { useEffect, useState } from 'react';
import { ThumbnailImage } from '../../../components/ThumbnailImage';
import { useStore } from '../../../hooks/useStore';

/** @param kind 'value' or 'temperature'; a study that has lost its maps shows its thumbnail */
export function StudyMap({ study: { id, thumbnailUri }, kind, style }) {
  const store = useStore();
  const [uri, setUri] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    store.getMapUris(id).then((mapUris) => isCurrent && setUri(mapUris?.[kind] ?? thumbnailUri));
    return () => {
      isCurrent = false;
    };
  }, [store, id, kind, thumbnailUri]);

  return <ThumbnailImage uri={uri} style={style} />;
}
