/** The count that a character adds to a field's declared length, given the character before it. */
type WidthFunction = (codePoint: number, previousCodePoint: number) => number;

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const REPLACEMENT_CHARACTER = 0xfffd;

/** Lengths of printable ASCII are the same in every convention. */
const AMBIGUOUS_CHARACTER = /[^ -~]/;
/** What may follow a value: white space, then a tag, a LoTW comment or the end of the text. */
const VALUE_BOUNDARY = /^\s*(<[\w-]+\s*:\s*\d|<eo[rh]>|\/\/ |$)/i;
const BOUNDARY_LENGTH = 120;
const TAG_AT_START = /^<(\w+:\d+(:\w)?|eor)>/i;

function getUtf8Width(codePoint: number): number {
  // A replacement character stands for a byte of a single-byte encoding.
  if (codePoint < 0x80 || codePoint === REPLACEMENT_CHARACTER) {
    return 1;
  }
  if (codePoint < 0x800) {
    return 2;
  }
  return codePoint < 0x10000 ? 3 : 4;
}

const getCharacterWidth: WidthFunction = () => 1;
const getUtf16Width: WidthFunction = codePoint => (codePoint < 0x10000 ? 1 : 2);

/** For a file whose LF line ends became CR LF after the lengths were written. */
function ignoreCarriageReturn(getWidth: WidthFunction): WidthFunction {
  return (codePoint, previous) =>
    codePoint === CARRIAGE_RETURN ? 0 : getWidth(codePoint, previous);
}

/** For a file whose CR LF line ends became LF after the lengths were written. */
function restoreCarriageReturn(getWidth: WidthFunction): WidthFunction {
  return (codePoint, previous) =>
    codePoint === LINE_FEED && previous !== CARRIAGE_RETURN ? 2 : getWidth(codePoint, previous);
}

/** Exporters disagree on the unit of a length. The first that ends at a boundary is taken. */
const WIDTH_FUNCTIONS: readonly WidthFunction[] = [
  restoreCarriageReturn(getUtf8Width),
  getUtf8Width,
  getUtf16Width,
  getCharacterWidth,
  restoreCarriageReturn(getCharacterWidth),
  ignoreCarriageReturn(getUtf8Width),
  ignoreCarriageReturn(getCharacterWidth),
];

function advanceByWidth(
  text: string,
  start: number,
  length: number,
  getWidth: WidthFunction,
): number {
  let index = start;
  let previous = 0;
  for (let width = 0; width < length && index < text.length;) {
    const codePoint = text.codePointAt(index) ?? 0;
    width += getWidth(codePoint, previous);
    index += codePoint < 0x10000 ? 1 : 2;
    previous = codePoint;
  }
  return index;
}

function isValueBoundary(text: string, index: number): boolean {
  return VALUE_BOUNDARY.test(text.slice(index, index + BOUNDARY_LENGTH));
}

/** Shortens a value whose declared length ends inside the next tag, as after an edit by hand. */
function excludeSplitTag(text: string, start: number, end: number): number {
  const tagOffset = text.slice(start, end).lastIndexOf('<');
  if (tagOffset < 0) {
    return end;
  }
  const tagStart = start + tagOffset;
  const tag = TAG_AT_START.exec(text.slice(tagStart, tagStart + BOUNDARY_LENGTH));
  return tag && !isValueBoundary(text, end) ? tagStart : end;
}

/** The most code units after a value's start that `findValueEnd` reads. */
export function getLookaheadLength(length: number): number {
  return 2 * length + BOUNDARY_LENGTH;
}

/** Returns the index after a value whose `length` counts Unicode code points. */
export function findCharacterEnd(text: string, start: number, length: number): number {
  return AMBIGUOUS_CHARACTER.test(text.slice(start, start + length))
    ? advanceByWidth(text, start, length, getCharacterWidth)
    : start + length;
}

/** Returns the index after a value whose `length` is in an unknown unit. */
export function findValueEnd(text: string, start: number, length: number): number {
  if (AMBIGUOUS_CHARACTER.test(text.slice(start, start + length))) {
    for (const getWidth of WIDTH_FUNCTIONS) {
      const end = advanceByWidth(text, start, length, getWidth);
      if (isValueBoundary(text, end)) {
        return end;
      }
    }
    return excludeSplitTag(text, start, advanceByWidth(text, start, length, getCharacterWidth));
  }
  const end = start + length;
  return text[end] === '<' ? end : excludeSplitTag(text, start, end);
}
