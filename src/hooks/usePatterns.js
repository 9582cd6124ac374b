// What recurs across the library's studies, kept current.
import { useSelector } from '@legendapp/state/react';
import { useMemo } from 'react';
import { findPatterns } from '../analysis/patterns/findPatterns';
import { useStore } from './useStore';

/** Returns the result of `findPatterns`, or null while older studies still load. */
export function usePatterns() {
  const { studies$, isLibraryLoaded$ } = useStore();
  const studies = useSelector(() => (isLibraryLoaded$.get() ? studies$.get() : null));
  return useMemo(() => studies && findPatterns(studies), [studies]);
}
