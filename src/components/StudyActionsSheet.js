// The actions on one study. For a study that cannot open, it also says why.
import { View } from 'react-native';
import { getErrorMessage } from '../content/errorMessages';
import { ErrorNotice } from './ErrorNotice';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

const ERROR_CODE_BY_STATUS = { damaged: 'damagedStudy', newerFormat: 'newerFormat' };

/**
 * @param study needs `name` and `status`
 * @param onRetry needed only for a failed study
 * @param onCompare falsy when there is no second study
 */
export function StudyActionsSheet({ study, onRetry, onRename, onCompare, onDelete, onClose }) {
  const errorCode = ERROR_CODE_BY_STATUS[study.status];
  return (
    <Sheet title={study.name} onClose={onClose}>
      {errorCode && <ErrorNotice {...getErrorMessage({ code: errorCode })} />}
      <View>
        {study.status === 'failed' && <ListRow icon="refresh" label="Retry" onPress={onRetry} />}
        {!errorCode && <ListRow icon="create-outline" label="Rename" onPress={onRename} />}
        {study.status === 'ready' && onCompare && (
          <ListRow icon="git-compare-outline" label="Compare with…" onPress={onCompare} />
        )}
        <ListRow icon="trash-outline" label="Delete" isDestructive onPress={onDelete} />
      </View>
    </Sheet>
  );
}
