import React from 'react';
import { View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { HAIRLINE } from '../../styles/tokens';

const Divider: React.FC = () => (
  <View style={{ height: HAIRLINE, backgroundColor: usePalette().line }} />
);

export default Divider;
