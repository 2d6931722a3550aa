import { selectCandidate } from './assignmentSelection';

const FIRST = { id: 'first', unavailableReason: null };
const SECOND = { id: 'second', unavailableReason: null };
const BOOKED = { id: 'booked', unavailableReason: 'booked' };
const RANKING = { candidates: [FIRST, SECOND, BOOKED], suggestedCandidate: FIRST };

describe('selectCandidate', () => {
  it('keeps the assigned candidate while it is available', () => {
    expect(selectCandidate({ ...RANKING, assignedId: SECOND.id })).toBe(SECOND);
  });

  it('replaces an unavailable assigned candidate with the suggestion', () => {
    expect(selectCandidate({ ...RANKING, assignedId: BOOKED.id })).toBe(FIRST);
  });

  it('drops a choice that has become unavailable', () => {
    expect(selectCandidate({ ...RANKING, chosenCandidate: { ...BOOKED, unavailableReason: null } })).toBe(
      FIRST,
    );
  });

  it('keeps a choice that only a search lists', () => {
    const chosenCandidate = { id: 'searched', unavailableReason: null };

    expect(selectCandidate({ ...RANKING, chosenCandidate })).toBe(chosenCandidate);
  });

  it('selects nothing when no candidate is available', () => {
    expect(selectCandidate({ candidates: [BOOKED] })).toBeUndefined();
  });
});
