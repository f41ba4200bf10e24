import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmSheet} from './ui';

/** While `isEnabled`, asks before the user leaves the screen by any route. */
export function DiscardGuard({isEnabled}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isEnabled, ({data}) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message="What you changed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
