import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Takes the preset off a list's route, so that the same one counts again when it next arrives. */
export function usePreset<Preset>(params?: {
  preset: Preset;
}): Preset | undefined {
  const navigation = useNavigation();
  const preset = params?.preset;

  useEffect(() => {
    if (preset) {
      navigation.dispatch(CommonActions.setParams({ preset: undefined }));
    }
  }, [navigation, preset]);

  return preset;
}
