import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `wanted`, Android's Back calls `onBack` and does not leave the screen. */
export function useAndroidBack(wanted: boolean, onBack: () => void): void {
  const back = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!wanted || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => back());
    return () => subscription.remove();
  }, [wanted]);
}
