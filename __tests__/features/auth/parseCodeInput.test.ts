import { parseCodeInput } from '@/features/auth/parseCodeInput';

describe('parseCodeInput', () => {
  test.each([
    ['appends a typed digit', '48', '481', '481'],
    ['removes a deleted digit', '481516', '48151', '48151'],
    ['ignores a letter', '48', '48a', '48'],
    ['keeps leading zeros', '', '004815', '004815'],
    ['accepts a pasted code with a space', '', ' 481 516 ', '481516'],
    ['finds the code in a pasted sentence', '', 'Valid for 10 minutes: 481516.', '481516'],
    ['replaces typed digits with a pasted code', '23', '23481516', '481516'],
    ['accepts an autofilled code that starts with the typed digits', '48', '481516', '481516'],
    ['starts a new code after a complete one', '481516', '4815162', '2'],
  ])('%s', (_behaviour, previousCode, text, expectedCode) => {
    expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
  });
});
