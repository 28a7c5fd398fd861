import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

// A removed screen can unmount before its blur event.
const EXIT_EVENTS = ['blur', 'beforeRemove'];

/** Calls `onExit` when the user navigates away from the enclosing screen. */
export const useScreenExit = onExit => {
  const navigation = useNavigation();
  useEffect(() => {
    // A later listener can still prevent the removal.
    const handleEvent = event =>
      queueMicrotask(() => event.defaultPrevented || onExit());
    const subscriptions = EXIT_EVENTS.map(eventName =>
      navigation.addListener(eventName, handleEvent),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [navigation, onExit]);
};
