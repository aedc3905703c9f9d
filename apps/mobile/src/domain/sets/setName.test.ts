import { createCopyName, validateSetName } from './setName';

describe('validateSetName', () => {
  it('rejects a name of only whitespace', () => {
    expect(validateSetName(' \u00a0 ', [])).toBe('empty');
  });

  it('accepts 40 code points after trimming', () => {
    expect(validateSetName(` ${'💪'.repeat(40)} `, [])).toBeNull();
  });

  it('rejects 41 characters', () => {
    expect(validateSetName('a'.repeat(41), [])).toBe('tooLong');
  });

  it.each([
    ['LUNCH  break ', 'Lunch break'],
    ['ÜBUNG', 'übung'],
    ['Cafe\u0301', 'Café'],
    ['FUSS', 'Fuß'],
  ])('treats %j as a duplicate of %j', (name, existingName) => {
    expect(validateSetName(name, [existingName])).toBe('duplicate');
  });
});

describe('createCopyName', () => {
  it('appends the label', () => {
    expect(createCopyName('Core', 'copy', ['Core'])).toBe('Core copy');
  });

  it('numbers a second copy', () => {
    expect(createCopyName('Core', 'copy', ['Core', 'core COPY'])).toBe('Core copy 2');
  });

  it('shortens the name to fit 40 characters', () => {
    expect(createCopyName('a'.repeat(40), 'copy', [])).toBe(`${'a'.repeat(35)} copy`);
  });
});
