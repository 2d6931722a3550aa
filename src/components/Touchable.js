import { Pressable, StyleSheet } from 'react-native';

/** A pressable area that shows the press. It is a button unless `role` says otherwise. */
export function Touchable({ style, pressedStyle = styles.pressed, ...pressableProps }) {
  return (
    <Pressable role="button" style={({ pressed }) => [style, pressed && pressedStyle]} {...pressableProps} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
