import React from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, space } from '../../styles/tokens';
import AppText from './AppText';

interface SectionHeadingProps {
  title: string;
  /** Leaves out the screen's margins, for use in a sheet or a card. */
  flush?: boolean;
}

const SectionHeading: React.FC<SectionHeadingProps> = ({ title, flush }) => (
  <AppText
    kind="detail"
    weight="bold"
    tone="muted"
    role="heading"
    style={[styles.heading, !flush && styles.inset]}
  >
    {title}
  </AppText>
);

const styles = StyleSheet.create({
  heading: { paddingTop: space(3), paddingBottom: space(0.5) },
  inset: { paddingHorizontal: GUTTER },
});

export default SectionHeading;
