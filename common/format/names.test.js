import { getInitials, omitSharedLocality } from './names';

describe('getInitials', () => {
  it.each([
    ['Lucía de la Ramos', 'LR'],
    [' nora ', 'N'],
  ])('abbreviates "%s" to %s', (displayName, expectedInitials) => {
    expect(getInitials(displayName)).toBe(expectedInitials);
  });
});

describe('omitSharedLocality', () => {
  it('drops the town of a trip within it', () => {
    expect(omitSharedLocality(['1 Rue A, Paris', 'Gare, Hall 2, Paris'])).toEqual([
      '1 Rue A',
      'Gare, Hall 2',
    ]);
  });

  it.each([[['1 Rue A, Paris', '1 Rue A, Lyon']], [['Paris', '1 Rue A, Paris']]])(
    'keeps %j whole',
    (addresses) => {
      expect(omitSharedLocality(addresses)).toEqual(addresses);
    },
  );
});
