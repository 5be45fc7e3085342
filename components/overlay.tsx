import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

type Props = PropsWithChildren<{
  label: string;
  animationType?: 'fade';
  /** Called for Android's back button, on the top overlay only. */
  onRequestClose: () => void;
}>;

const CoverContext = createContext<((cover: Props | null) => void) | null>(null);

function ModalOverlay({ label, animationType, onRequestClose, children }: Props): ReactElement {
  const [cover, setCover] = useState<Props | null>(null);
  return (
    <Modal
      aria-label={cover?.label ?? label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={cover?.onRequestClose ?? onRequestClose}
    >
      <GestureHandlerRootView>
        <View aria-hidden={cover !== null} style={StyleSheet.absoluteFill}>
          <CoverContext value={setCover}>{children}</CoverContext>
        </View>
        {cover && <View style={StyleSheet.absoluteFill}>{cover.children}</View>}
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * Draws above the whole app while mounted. An overlay inside another is drawn in the same native
 * modal: when two stacked modals unmount together, iOS dismisses only one, and the other blocks
 * every touch.
 */
export function Overlay(props: Props): ReactElement | null {
  const setCover = useContext(CoverContext);

  useLayoutEffect(() => {
    setCover?.(props);
    return () => setCover?.(null);
  }, [setCover, props]);

  return setCover ? null : <ModalOverlay {...props} />;
}
