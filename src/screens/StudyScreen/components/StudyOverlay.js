// Shows the Study screen's open sheet or dialog.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { DeleteDialog } from '../../../components/DeleteDialog';
import { ListRow } from '../../../components/ListRow';
import { RenameDialog } from '../../../components/RenameDialog';
import { Sheet } from '../../../components/Sheet';
import { useStore } from '../../../hooks/useStore';
import { EaselSheet } from './EaselSheet';
import { ExportSheet } from './ExportSheet';

/** @param onChangeKind opens another overlay, or closes this one with null */
export function StudyOverlay({ kind, name, studyState, onChangeKind }) {
  const navigation = useNavigation();
  const store = useStore();
  const study = { id: studyState.openedStudy.study.id, name };

  function closeOverlay() {
    onChangeKind(null);
  }

  function hasOtherReadyStudy() {
    return store.studies$.peek().some(({ id, status }) => status === 'ready' && id !== study.id);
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
        <Sheet title={name} onClose={closeOverlay}>
          <View>
            <ListRow icon="create-outline" label="Rename" onPress={() => onChangeKind('rename')} />
            {hasOtherReadyStudy() && (
              <ListRow
                icon="git-compare-outline"
                label="Compare with…"
                onPress={() => navigation.popTo('Library', { compareWithId: study.id })}
              />
            )}
            <ListRow
              icon="trash-outline"
              label="Delete"
              isDestructive
              onPress={() => onChangeKind('delete')}
            />
          </View>
        </Sheet>
      );
  }
}
