import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Text } from './Text';

it.each([
  [1, {}, 1],
  [1.6, {}, 2],
  [1.6, { allowFontScaling: false }, 1],
])(
  'limits a one-line text at the font scale %s with %j to %i lines',
  async (fontScale, textProps, expectedLineCount) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

    await render(
      <Text numberOfLines={1} {...textProps}>
        Gare de Lyon
      </Text>,
    );

    expect(screen.getByText('Gare de Lyon')).toHaveProp('numberOfLines', expectedLineCount);
  },
);
