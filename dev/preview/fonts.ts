import regular from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf?url';
import medium from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf?url';
import bold from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf?url';
import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const FAMILIES = {
  'Roboto-Regular': regular,
  'Roboto-Medium': medium,
  'Roboto-Bold': bold,
  MaterialDesignIcons: icons,
};

/** The fonts that the phone builds bundle, under the same names. */
export const loadFonts = () =>
  Promise.all(
    Object.entries(FAMILIES).map(async ([family, url]) =>
      document.fonts.add(await new FontFace(family, `url(${url})`).load()),
    ),
  );
