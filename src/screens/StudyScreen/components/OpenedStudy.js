// The Study screen once its files are loaded: header, body and the open overlay.
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useStudyState } from '../useStudyState';
import { StudyBody } from './StudyBody';
import { StudyOverlay } from './StudyOverlay';

export function OpenedStudy({ openedStudy, name }) {
  const studyState = useStudyState(openedStudy);
  // null, 'actions', 'export', 'easel', 'rename' or 'delete'.
  const [overlayKind, setOverlayKind] = useState(null);

  return (
    <Screen
      overlay={
        overlayKind && (
          <StudyOverlay
            kind={overlayKind}
            name={name}
            studyState={studyState}
            onChangeKind={setOverlayKind}
          />
        )
      }
    >
      <ScreenHeader title={name}>
        <IconButton icon="share-outline" label="Export" onPress={() => setOverlayKind('export')} />
        <IconButton
          icon="ellipsis-horizontal"
          label="More actions"
          onPress={() => setOverlayKind('actions')}
        />
      </ScreenHeader>
      <StudyBody studyState={studyState} onOpenEasel={() => setOverlayKind('easel')} />
    </Screen>
  );
}
