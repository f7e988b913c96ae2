/** Alphabets in index order, named by their size. */
export const A10 = '0123456789';
export const A26 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
export const A27 = ` ${A26}`;
export const A36 = A10 + A26;
export const A37 = ` ${A36}`;
export const A38 = `${A37}/`;
export const A42 = `${A37}+-./?`;

/** One alphabet per character position, most significant first. */
export type Alphabets = readonly string[];

export function repeatAlphabet(alphabet: string, length: number): Alphabets {
  return new Array<string>(length).fill(alphabet);
}

/** Returns the mixed-radix value of `text`, which must have one valid character per alphabet. */
export function encodeMixedRadix(text: string, alphabets: Alphabets): bigint {
  return alphabets.reduce(
    (value, alphabet, index) =>
      value * BigInt(alphabet.length) + BigInt(alphabet.indexOf(text[index])),
    0n,
  );
}

/** Returns the text of a mixed-radix value, or null if `value` exceeds the alphabets' range. */
export function decodeMixedRadix(value: number | bigint, alphabets: Alphabets): string | null {
  let quotient = BigInt(value);
  let text = '';
  for (let index = alphabets.length - 1; index >= 0; index--) {
    const radix = BigInt(alphabets[index].length);
    text = alphabets[index][Number(quotient % radix)] + text;
    quotient /= radix;
  }
  return quotient === 0n ? text : null;
}
