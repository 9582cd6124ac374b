// Asks before deleting a study.
import { getErrorMessage } from '../content/errorMessages';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useStore } from '../hooks/useStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';

/** @param study needs `id` and `name` */
export function DeleteDialog({ study, onDeleted, onClose }) {
  const store = useStore();
  const deletion = useAsyncAction(async () => {
    await store.deleteStudy(study.id);
    onDeleted();
  });

  return (
    <Dialog title="Delete this study?" onClose={onClose}>
      <AppText isSecondary>
        “{study.name}” and its picture will be removed from Underpaint. This can’t be undone.
      </AppText>
      {deletion.error && <ErrorNotice {...getErrorMessage(deletion.error)} />}
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label="Delete" variant="destructive" onPress={deletion.runAction} />
      </ButtonRow>
    </Dialog>
  );
}
