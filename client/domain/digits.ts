const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits together, in order from zero. Some sets adjoin. */
function valueOf(digit: string) {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return (code - zero) % 10;
}

/** The text with the digits of any script written as 0 to 9. */
export const asciiDigits = (text: string) =>
  text.replace(/\p{Nd}/gu, (digit) => String(valueOf(digit)));
