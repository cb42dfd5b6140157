import React, { useState } from 'react';
import {
  BackHandler,
  Keyboard,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { ConcealedContext } from '../contexts/ConcealedContext';
import { useStoreState } from '../hooks/query/useApp';
import { useOnBecomeTrue } from '../hooks/ui/useOnBecomeTrue';
import { isConcealed } from '../rules/lock';
import LockScreen from '../screens/lock/LockScreen';

/** On Android only a window of its own keeps the back button and a keyboard's keys from the content. */
const LockWindow: React.FC<React.PropsWithChildren> = ({ children }) =>
  Platform.OS === 'android' ? (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  ) : (
    children
  );

/** Mounts its children at the first unlock. After that it only hides them, so the user's place is kept. */
const LockGate: React.FC<React.PropsWithChildren> = ({ children }) => {
  const locked = useStoreState(({ lock }) => lock.locked);
  const concealed = useStoreState(({ lock }) => isConcealed(lock));
  const [entered, setEntered] = useState(!concealed);
  if (!entered && !concealed) {
    setEntered(true);
  }

  useOnBecomeTrue(concealed, () => Keyboard.dismiss());

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={concealed}
        style={[styles.content, concealed && UNDRAWN]}
      >
        <ConcealedContext value={concealed}>
          {entered && children}
        </ConcealedContext>
      </View>
      {locked && (
        <LockWindow>
          <LockScreen />
        </LockWindow>
      )}
    </>
  );
};

// `display: none` would drop the native views, and with them every list's scroll position.
// `visibility` takes the content out of the tab order where the renderer has one.
const UNDRAWN = {
  opacity: 0,
  pointerEvents: 'none',
  visibility: 'hidden',
} as const;

const styles = StyleSheet.create({ content: { flex: 1 } });

export default LockGate;
