/** Bounds the text that is held back, and so the work of scanning it again. */
const MAX_PENDING_LENGTH = 4_000_000;
const MAX_DEPTH = 16;

/** Text without brackets, up to the next bracket or unterminated string. */
const TEXT_BETWEEN_BRACKETS = /[^"[\]{}]*(?:"[^"\\]*(?:\\[^][^"\\]*)*"[^"[\]{}]*){0,500}/y;

/**
 * Separates the objects in the arrays of a top-level JSON object from the rest of the document,
 * so that `JSON.parse` can take them one at a time and a large file is never in memory whole.
 * It only matches brackets; `JSON.parse` checks the syntax.
 */
export class JsonArraySplitter {
  private readonly outlineParts: string[] = [];
  /** The brackets that are open at `cursor`. */
  private openBrackets = '';
  private pendingText = '';
  private cursor = 0;

  /** Returns the text of each element that is complete. Throws a SyntaxError beyond the limits. */
  splitChunk(chunk: string): string[] {
    const text = this.pendingText + chunk;
    const elements: string[] = [];
    let start = 0;
    let { cursor } = this;
    for (;;) {
      TEXT_BETWEEN_BRACKETS.lastIndex = cursor;
      TEXT_BETWEEN_BRACKETS.test(text);
      const isStalled = TEXT_BETWEEN_BRACKETS.lastIndex === cursor;
      cursor = TEXT_BETWEEN_BRACKETS.lastIndex;
      const character = text[cursor];
      if (character === '{' || character === '[') {
        this.openBrackets += character;
        if (this.openBrackets === '{[{') {
          this.outlineParts.push(`${text.slice(start, cursor)} null `);
          start = cursor;
        }
        cursor++;
      } else if (character === '}' || character === ']') {
        cursor++;
        if (this.openBrackets === '{[{') {
          elements.push(text.slice(start, cursor));
          start = cursor;
        }
        this.openBrackets = this.openBrackets.slice(0, -1);
      } else if (isStalled) {
        break;
      }
      if (this.openBrackets.length > MAX_DEPTH) {
        throw new SyntaxError(`JSON nesting exceeds ${MAX_DEPTH} levels`);
      }
    }
    this.pendingText = text.slice(start);
    this.cursor = cursor - start;
    if (this.pendingText.length > MAX_PENDING_LENGTH) {
      throw new SyntaxError(`JSON element exceeds ${MAX_PENDING_LENGTH} characters`);
    }
    return elements;
  }

  /** Returns the document so far, with `null` in place of each element. */
  getOutline(): string {
    return this.outlineParts.join('') + this.pendingText;
  }
}
