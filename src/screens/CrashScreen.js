// What the error boundary shows in place of the navigator.
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';

export default function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <StatusMessage
        icon="alert-circle-outline"
        title="Something went wrong"
        detail="Your studies are still on this device."
      >
        <Button label="Retry" onPress={() => resetErrorBoundary()} />
      </StatusMessage>
    </Screen>
  );
}
