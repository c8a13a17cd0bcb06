import { Modal, Pressable, StyleSheet } from 'react-native';

const SUPPORTED_ORIENTATIONS = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/** A transparent full-window modal that a backdrop tap or Android's back button closes. */
export function Overlay({
  isVisible,
  onClose,
  backdropColor,
  isBackdropEnabled = true,
  children,
  ...modalProps
}) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      onRequestClose={onClose}
      {...modalProps}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={!isBackdropEnabled}
        style={[
          StyleSheet.absoluteFill,
          styles.backdrop,
          { backgroundColor: backdropColor },
        ]}
        onPress={onClose}
      />
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { outlineStyle: 'solid', outlineWidth: 0 },
});
