import React from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';

interface ButtonRowProps {
  align?: 'flex-start' | 'center' | 'flex-end';
  children: React.ReactNode;
}

/** Buttons or chips side by side, wrapping where the screen is narrow. */
const ButtonRow: React.FC<ButtonRowProps> = ({
  align = 'flex-start',
  children,
}) => <View style={[styles.row, { justifyContent: align }]}>{children}</View>;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space(2),
    rowGap: space(1),
  },
});

export default ButtonRow;
