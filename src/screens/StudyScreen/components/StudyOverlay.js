// Shows the Study screen's open sheet or dialog.
import { useNavigation } from '@react-navigation/native';
import { DeleteDialog } from '../../../components/DeleteDialog';
import { RenameDialog } from '../../../components/RenameDialog';
import { StudyActionsSheet } from '../../../components/StudyActionsSheet';
import { useStore } from '../../../hooks/useStore';
import { EaselSheet } from './EaselSheet';
import { ExportSheet } from './ExportSheet';

/** @param onChangeKind opens another overlay, or closes this one with null */
export function StudyOverlay({ kind, name, studyState, onChangeKind }) {
  const navigation = useNavigation();
  const store = useStore();
  const study = { ...studyState.openedStudy.study, name };

  function closeOverlay() {
    onChangeKind(null);
  }

  function hasOtherReadyStudy() {
    return store.studies$.peek().some(({ id, status }) => status === 'ready' && id !== study.id);
  }

  function startComparison() {
    navigation.popTo('Library', { compareWithId: study.id });
  }

  switch (kind) {
    case 'export':
      return <ExportSheet name={name} studyState={studyState} onClose={closeOverlay} />;
    case 'easel':
      return <EaselSheet studyState={studyState} onClose={closeOverlay} />;
    case 'rename':
      return <RenameDialog study={study} onClose={closeOverlay} />;
    case 'delete':
      return <DeleteDialog study={study} onDeleted={navigation.popToTop} onClose={closeOverlay} />;
    default:
      return (
        <StudyActionsSheet
          study={study}
          onRename={() => onChangeKind('rename')}
          onCompare={hasOtherReadyStudy() && startComparison}
          onDelete={() => onChangeKind('delete')}
          onClose={closeOverlay}
        />
      );
  }
}
