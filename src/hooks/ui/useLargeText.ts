import { useWindowDimensions } from 'react-native';

/** Whether text is so large that a badge beside a title would leave the title too little room. */
export const useLargeText = (): boolean =>
  useWindowDimensions().fontScale >= 1.3;
