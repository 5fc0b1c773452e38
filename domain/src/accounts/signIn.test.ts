import { expect, it } from 'vitest';
import { normalizeSignInCode } from './signIn';

it.each(['0123 4567', ' 0123-4567\n', 'Code: 01234567', '０１２３４５６７', '٠١٢٣٤٥٦٧', '۰۱۲۳۴۵۶۷'])(
  'reads the code from %j',
  (text) => {
    expect(normalizeSignInCode(text)).toBe('01234567');
  },
);
