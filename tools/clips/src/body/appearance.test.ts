import { createAppearance } from './appearance';

describe('createAppearance', () => {
  it('changes only the top with the category', () => {
    expect(createAppearance('squat', 'cardioHiit')).toEqual({
      ...createAppearance('squat', 'legsGlutes'),
      topColor: '#C9507A',
    });
  });

  it.each([
    ['skinTone', 5],
    ['hairColor', 5],
    ['hairStyle', 3],
  ] as const)('varies %s over %d values by exercise id', (field, expectedCount) => {
    const values = Array.from({ length: 120 }, (_, index) =>
      JSON.stringify(createAppearance(`exercise-${index}`, 'legsGlutes')[field]),
    );

    expect(new Set(values).size).toBe(expectedCount);
  });
});
