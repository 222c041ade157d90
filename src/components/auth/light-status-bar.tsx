import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** For a screen with a dark top. A covered screen stays mounted, and would keep its style without the focus check. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
