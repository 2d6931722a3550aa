import { memoizeFunction } from './memoize';

it('computes once for each list of arguments', () => {
  const joinValues = jest.fn((first, second) => `${first}-${second}`);
  const getResult = memoizeFunction(joinValues);

  const results = [getResult(1, 23), getResult(12, 3), getResult(1, 23)];

  expect(results).toEqual(['1-23', '12-3', '1-23']);
  expect(joinValues).toHaveBeenCalledTimes(2);
});
