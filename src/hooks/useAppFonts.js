import { IBMPlexSansArabic_400Regular } from "@expo-google-fonts/ibm-plex-sans-arabic/400Regular";
import { IBMPlexSansArabic_600SemiBold } from "@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";

import { FONTS } from "../constants/theme";

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts({
    [FONTS.regular]: IBMPlexSansArabic_400Regular,
    [FONTS.bold]: IBMPlexSansArabic_600SemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
