export const SIGN_IN_CODE_LENGTH = 6;

/**
 * The code's digits in the field's `text`. A whole code pasted after `previousCode` replaces it.
 * NFKC converts full-width digits to ASCII.
 */
export function extractSignInCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  const code = appendedDigits.length >= SIGN_IN_CODE_LENGTH ? appendedDigits : digits;
  return code.slice(0, SIGN_IN_CODE_LENGTH);
}
