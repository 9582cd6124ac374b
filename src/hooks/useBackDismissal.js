// While the calling component is mounted, going back calls `onDismiss` and the screen stays.
import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function useBackDismissal(onDismiss) {
  const navigation = useNavigation();

  // The iOS back gesture. Other removals, such as leaving a deleted study, go through.
  usePreventRemove(true, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onDismiss();
    else navigation.dispatch(action);
  });

  // Android's back button, which on the first screen leaves the app without a navigation action.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onDismiss();
        return true;
      });
      return () => subscription.remove();
    }, [onDismiss]),
  );
}
