// The behavior of an on/off control; its children are the appearance.
import { selectionAsync } from 'expo-haptics';
import { Touchable } from './Touchable';

/** @param onChange receives the opposite of `isOn` */
export function TouchableSwitch({ isOn, onChange, ...touchableProps }) {
  function handlePress() {
    selectionAsync();
    onChange(!isOn);
  }

  return <Touchable role="switch" aria-checked={isOn} onPress={handlePress} {...touchableProps} />;
}
