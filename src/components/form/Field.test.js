import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet, View } from 'react-native';
import { FieldRow } from './Field';

it.each([
  [1, 'row'],
  [1.6, 'column'],
])('lays out a FieldRow at the font scale %s as a %s', async (fontScale, expectedDirection) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  await render(
    <FieldRow>
      <View />
    </FieldRow>,
  );

  const { flexDirection = 'column' } = StyleSheet.flatten(screen.root.props.style);
  expect(flexDirection).toBe(expectedDirection);
});
