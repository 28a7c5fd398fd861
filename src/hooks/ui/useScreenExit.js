import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

// A removed screen can unmount before its blur event.
const EXIT_EVENTS = ['blur', 'beforeRemove'];

/** Calls `onExit` when the user navigates away from the enclosing screen. */
export const useScreenExit = onExit => {
  const navigation = useNavigation();
  useEffect(() => {
    const subscriptions = EXIT_EVENTS.map(event =>
      navigation.addListener(event, () => onExit()),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [navigation, onExit]);
};
