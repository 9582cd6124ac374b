// The home screen: every saved study, and the way to a new one.
import { useSelector } from '@legendapp/state/react';
import { useEffect, useRef } from 'react';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { StudyGrid } from '../../components/StudyGrid';
import { useStore } from '../../hooks/useStore';
import { CaptureButtons } from './components/CaptureButtons';
import { EmptyLibrary } from './components/EmptyLibrary';
import { FLOATING_BAR_HEIGHT, FloatingBar } from './components/FloatingBar';
import { LibraryHeader } from './components/LibraryHeader';
import { LibraryOverlay } from './components/LibraryOverlay';
import { LibraryToolbar } from './components/LibraryToolbar';
import { SearchHeader } from './components/SearchHeader';
import { SelectionHeader } from './components/SelectionHeader';
import { useLibraryState } from './useLibraryState';

export default function LibraryScreen({ route }) {
  const store = useStore();
  const studyCount = useSelector(store.studyCount$);
  const isLibraryLoaded = useSelector(store.isLibraryLoaded$);
  const library = useLibraryState(route.params?.compareWithId);
  const { studies, query, selection, overlay } = library;
  const isBrowsing = !selection && query === null;

  // A new study, and the results of a new query, are at the top.
  const gridRef = useRef(null);
  const firstStudyId = studies[0]?.id;
  useEffect(() => {
    gridRef.current?.scrollToTop({ animated: false });
  }, [firstStudyId, query]);

  function renderContent() {
    if (studyCount === 0) {
      return (
        <EmptyLibrary>
          <CaptureButtons onCapture={library.startCapture} />
        </EmptyLibrary>
      );
    }
    if (studies.length === 0 && query && !selection && isLibraryLoaded) {
      return (
        <StatusMessage
          icon="search-outline"
          title="No matching studies"
          detail={`No name contains “${query.trim()}”. Try a shorter word.`}
        />
      );
    }
    return (
      <StudyGrid
        ref={gridRef}
        studies={studies}
        selectedIds={selection?.purpose === 'compare' ? selection.ids : undefined}
        bottomClearance={FLOATING_BAR_HEIGHT}
        onPressStudy={selection ? library.selectStudy : library.openStudy}
        onLongPressStudy={selection ? undefined : library.showActions}
        ListHeaderComponent={
          library.canCompare &&
          query === null && (
            <LibraryToolbar
              studyCount={studyCount}
              onCompare={
                selection ? undefined : () => library.setSelection({ purpose: 'compare', ids: [] })
              }
            />
          )
        }
      />
    );
  }

  return (
    <Screen overlay={overlay && <LibraryOverlay library={library} />}>
      {isBrowsing && (
        <LibraryHeader studyCount={studyCount} onSearch={() => library.setQuery('')} />
      )}
      {selection && (
        <SelectionHeader selection={selection} onCancel={() => library.setSelection(null)} />
      )}
      {query !== null && !selection && <SearchHeader query={query} onChange={library.setQuery} />}
      {renderContent()}
      {isBrowsing && studyCount > 0 && (
        <FloatingBar>
          <CaptureButtons onCapture={library.startCapture} />
        </FloatingBar>
      )}
    </Screen>
  );
}
