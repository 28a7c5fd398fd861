import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is set, calls it in place of leaving the screen. */
export const useAndroidBackButton = onBack =>
  useFocusEffect(
    useCallback(() => {
      if (onBack && Platform.OS === 'android') {
        return BackHandler.addEventListener('hardwareBackPress', () => {
          onBack();
          return true;
        }).remove;
      }
    }, [onBack]),
  );
