// A decorative, icon-sized picture of a mode, harmony type or guide type.
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { useStore } from '../hooks/useStore';
import { renderThumbnailUri } from '../rendering/illustrations/renderThumbnailUri';

const urisByEntryId = new Map();

// Thumbnails render on the CPU, one a frame, so that a list of them never blocks a touch for long.
const pendingTasks = new Set();
let frameId = null;

function scheduleNextTask() {
  if (frameId !== null || pendingTasks.size === 0) return;
  frameId = requestAnimationFrame(() => {
    const [task] = pendingTasks;
    pendingTasks.delete(task);
    frameId = null;
    task();
    scheduleNextTask();
  });
}

/** Returns a function that cancels `task` if it has not run yet. */
function enqueueTask(task) {
  pendingTasks.add(task);
  scheduleNextTask();
  return () => {
    pendingTasks.delete(task);
    if (pendingTasks.size > 0 || frameId === null) return;
    cancelAnimationFrame(frameId);
    frameId = null;
  };
}

/** @param entryId must stay the same while the component is mounted */
export function IllustrationThumbnail({ entryId, style }) {
  const { renderer } = useStore();
  const [uri, setUri] = useState(urisByEntryId.get(entryId));

  useEffect(() => {
    if (uri) return undefined;
    return enqueueTask(() => {
      urisByEntryId.set(entryId, renderThumbnailUri(renderer, entryId));
      setUri(urisByEntryId.get(entryId));
    });
  }, [renderer, entryId, uri]);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', backgroundColor: colors.border } });
