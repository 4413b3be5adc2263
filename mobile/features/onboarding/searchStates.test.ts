import { searchStates } from './searchStates';

describe('searchStates', () => {
  it('lists the 50 states and DC for an empty query', () => {
    expect(searchStates('')).toHaveLength(51);
  });

  it.each(['tx', ' TEXAS ', 'tex'])('finds Texas by %j', (query) => {
    expect(searchStates(query)).toEqual(['TX']);
  });

  it('finds DC by its abbreviation with periods', () => {
    expect(searchStates('D.C.')).toEqual(['DC']);
  });

  it('puts a postal code before names that contain its letters', () => {
    expect(searchStates('or')[0]).toBe('OR');
  });
});
