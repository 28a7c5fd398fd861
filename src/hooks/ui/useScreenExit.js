import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

// A removed screen can unmount before its blur event.
const EXIT_EVENTS = ['blur', 'beforeRemove'];

/** Calls `onExit` when the user navigates away from the enclosing screen, if there is one. */
export const useScreenExit = onExit => {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (navigation) {
      const subscriptions = EXIT_EVENTS.map(event =>
        navigation.addListener(event, () => onExit()),
      );
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    }
  }, [navigation, onExit]);
};
