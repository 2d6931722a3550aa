import { renderHook } from '@testing-library/react-native';
import { useFocusedFieldInView } from './useFocusedFieldInView';

/** Focuses a field that spans 500 to 570, scrolls to `offset`, and shrinks the form to a height of 300. */
async function shrinkForm(offset) {
  const scrollTo = jest.fn();
  const { result } = await renderHook(() =>
    useFocusedFieldInView({ current: { scrollTo } }, { current: {} }),
  );
  result.current.setFocusedField({ measureLayout: (_, onMeasured) => onMeasured(0, 500, 320, 70) });
  result.current.onScroll({ nativeEvent: { contentOffset: { y: offset } } });
  result.current.onLayout({ nativeEvent: { layout: { height: 300 } } });
  return scrollTo;
}

it('scrolls to a focused field that the keyboard has covered', async () => {
  expect(await shrinkForm(0)).toHaveBeenCalledWith({ y: 286 });
});

it('does not scroll when the focused field is still in view', async () => {
  expect(await shrinkForm(400)).not.toHaveBeenCalled();
});

it('scrolls to the end of a field that has grown past the keyboard', async () => {
  const scrollTo = jest.fn();
  const { result } = await renderHook(() =>
    useFocusedFieldInView({ current: { scrollTo } }, { current: {} }),
  );
  result.current.onLayout({ nativeEvent: { layout: { height: 300 } } });

  result.current.setFocusedField({ measureLayout: (_, onMeasured) => onMeasured(0, 200, 320, 120) });

  expect(scrollTo).toHaveBeenCalledWith({ y: 36 });
});
