// Keeps one entry open, which bounds the number of live canvases, and scrolls it to the top.
import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../constants/theme';

/** `handleOpenLayout` is the `onLayout` of every card that is open. */
export function useOpenEntry(initialEntryId) {
  const [openEntryId, setOpenEntryId] = useState(initialEntryId);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const pendingScrollRef = useRef({ animated: false });

  function toggleEntry(entryId) {
    pendingScrollRef.current = { animated: !isMotionReduced };
    setOpenEntryId(entryId === openEntryId ? null : entryId);
  }

  function handleOpenLayout({ nativeEvent: { layout } }) {
    if (!pendingScrollRef.current) return;
    scrollViewRef.current.scrollTo({ y: layout.y - spacing.xs, ...pendingScrollRef.current });
    pendingScrollRef.current = null;
  }

  return { openEntryId, toggleEntry, scrollViewRef, handleOpenLayout };
}
