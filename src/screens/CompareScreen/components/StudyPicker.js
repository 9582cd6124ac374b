// Covers the screen with the analysed studies, to choose one. Mount it to open it.
import { useSelector } from '@legendapp/state/react';
import { useMemo } from 'react';
import { Button } from '../../../components/Button';
import { ModalLayer } from '../../../components/ModalLayer';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StatusMessage } from '../../../components/StatusMessage';
import { StudyGrid } from '../../../components/StudyGrid';
import { useStore } from '../../../hooks/useStore';

/** @param onSelect receives the chosen summary */
export function StudyPicker({ title, excludedIds, onSelect, onClose }) {
  const allStudies = useSelector(useStore().studies$);
  const studies = useMemo(
    () => allStudies.filter(({ id, status }) => status === 'ready' && !excludedIds.includes(id)),
    [allStudies, excludedIds],
  );

  return (
    <ModalLayer onClose={onClose}>
      <Screen>
        <ScreenHeader title={title} isModal />
        {studies.length > 0 ? (
          <StudyGrid studies={studies} onPressStudy={onSelect} />
        ) : (
          <StatusMessage
            icon="images-outline"
            title="No other studies yet"
            detail="Analyse another picture from your library, and it will appear here."
          >
            <Button variant="secondary" label="Back to Compare" onPress={onClose} />
          </StatusMessage>
        )}
      </Screen>
    </ModalLayer>
  );
}
