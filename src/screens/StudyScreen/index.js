// One study: loads it, then shows its views, palette and harmony.
import { useSelector } from '@legendapp/state/react';
import { Button } from '../../components/Button';
import { LoadingMessage } from '../../components/LoadingMessage';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusMessage } from '../../components/StatusMessage';
import { getErrorMessage } from '../../content/errorMessages';
import { useOpenedStudy } from '../../hooks/useOpenedStudy';
import { useStore } from '../../hooks/useStore';
import { OpenedStudy } from './components/OpenedStudy';

export default function StudyScreen({ navigation, route }) {
  const { studyId } = route.params;
  const store = useStore();
  const { openedStudy, error } = useOpenedStudy(studyId);
  const listedName = useSelector(
    () => store.studies$.get().find((study) => study.id === studyId)?.name,
  );

  if (openedStudy) {
    // A deleted study leaves the list before this screen has closed.
    const name = listedName ?? openedStudy.study.name;
    return <OpenedStudy key={studyId} openedStudy={openedStudy} name={name} />;
  }

  return (
    <Screen>
      <ScreenHeader title={listedName} />
      {error ? (
        <StatusMessage icon="alert-circle-outline" {...getErrorMessage(error)}>
          <Button label="Back to studies" onPress={() => navigation.popTo('Library')} />
        </StatusMessage>
      ) : (
        <LoadingMessage label="Opening the study" />
      )}
    </Screen>
  );
}
