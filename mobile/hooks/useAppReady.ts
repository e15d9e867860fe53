import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { fonts } from '@/constants/theme';
import { settingsLoaded } from '@/stores/settings';

const FONT_FILES = {
  [fonts.regular]: require('@/assets/fonts/NotoSansEthiopic-Regular.ttf'),
  [fonts.bold]: require('@/assets/fonts/NotoSansEthiopic-Bold.ttf'),
  ...Ionicons.font,
};

/** True once the first screen can be drawn in the right language, palette and typeface. */
export function useAppReady(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [settingsReady, setSettingsReady] = useState(false);
  useEffect(() => {
    void settingsLoaded.then(() => setSettingsReady(true));
  }, []);
  return settingsReady && (fontsLoaded || fontError !== null);
}
