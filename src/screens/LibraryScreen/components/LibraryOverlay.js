// Shows the Library's open sheet or dialog.
import { DeleteDialog } from '../../../components/DeleteDialog';
import { RenameDialog } from '../../../components/RenameDialog';
import { StudyActionsSheet } from '../../../components/StudyActionsSheet';
import { StudyLimitSheet } from './StudyLimitSheet';

/** @param library the result of `useLibraryState`, with an open `overlay` */
export function LibraryOverlay({ library }) {
  const { overlay, setOverlay, setSelection } = library;
  const { study } = overlay;

  function closeOverlay() {
    setOverlay(null);
  }

  function createClosingHandler(action) {
    return () => {
      closeOverlay();
      action();
    };
  }

  switch (overlay.kind) {
    case 'rename':
      return <RenameDialog study={study} onClose={closeOverlay} />;
    case 'delete':
      return (
        <DeleteDialog
          study={study}
          onDeleted={createClosingHandler(() => setSelection(null))}
          onClose={closeOverlay}
        />
      );
    case 'limit':
      return (
        <StudyLimitSheet
          onDelete={createClosingHandler(() => setSelection({ purpose: 'delete', ids: [] }))}
          onUpgrade={createClosingHandler(() => library.startCaptureAfterPurchase(overlay.source))}
          onClose={closeOverlay}
        />
      );
    default:
      return (
        <StudyActionsSheet
          study={study}
          onRetry={createClosingHandler(() => library.openStudy(study))}
          onRename={() => setOverlay({ kind: 'rename', study })}
          onCompare={
            library.canCompare &&
            createClosingHandler(() => setSelection({ purpose: 'compare', ids: [study.id] }))
          }
          onDelete={() => setOverlay({ kind: 'delete', study })}
          onClose={closeOverlay}
        />
      );
  }
}
