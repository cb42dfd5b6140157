import React from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';
import Button, { type Action } from './Button';
import ButtonRow from './ButtonRow';

/** The buttons under a message. With no actions, it takes no room. */
const ActionButtons: React.FC<{ actions: Action[] }> = ({ actions }) =>
  actions.length > 0 ? (
    <View style={styles.actions}>
      <ButtonRow>
        {actions.map(action => (
          <Button key={action.label} {...action} />
        ))}
      </ButtonRow>
    </View>
  ) : null;

const styles = StyleSheet.create({
  actions: { marginTop: space(2), marginBottom: space(0.5) },
});

export default ActionButtons;
