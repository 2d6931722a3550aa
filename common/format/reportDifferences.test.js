import { listDifferingFields, markDifferingWords } from './reportDifferences';

describe('listDifferingFields', () => {
  const report = { title: 'Leak', startedAt: '2027-01-08T08:00:00Z', endedAt: null, photoIds: ['a'] };

  it('compares times as instants and photos by id', () => {
    const otherReport = { ...report, startedAt: '2027-01-08T09:00:00.000+01:00', photoIds: ['b'] };

    expect(listDifferingFields(report, otherReport)).toEqual(['photoIds']);
  });

  it('tells a time from none', () => {
    expect(listDifferingFields(report, { ...report, endedAt: report.startedAt })).toEqual(['endedAt']);
  });
});

describe('markDifferingWords', () => {
  it('marks neighbouring changed words as one phrase', () => {
    expect(markDifferingWords('Pompe très usée ici', 'Pompe bien serrée ici')).toEqual([
      { text: 'Pompe ', isMarked: false },
      { text: 'très usée', isMarked: true },
      { text: ' ici', isMarked: false },
    ]);
  });

  it('marks nothing when words were only removed', () => {
    expect(markDifferingWords('Seal', 'Seal replaced')).toEqual([{ text: 'Seal', isMarked: false }]);
  });

  it('marks the whole of a long text that was rewritten', () => {
    const text = 'left '.repeat(4000);

    expect(markDifferingWords(text, 'right '.repeat(3000))).toEqual([{ text, isMarked: true }]);
  });
});
