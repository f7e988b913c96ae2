import { MAX_FREE_TEXT_LENGTH, type MessageRefusal } from '@modem/message';

/** Tells the operator why a free text cannot be sent. */
export function formatFreeTextRefusal(refusal: MessageRefusal): string {
  switch (refusal.reason) {
    case 'empty':
      return 'Type a message first.';
    case 'tooLong':
      return `Use at most ${MAX_FREE_TEXT_LENGTH} characters.`;
    case 'altered':
      return `It would arrive as “${refusal.receivedText}”.`;
    case 'invalidCharacters':
    case 'unsupportedFormat':
      return 'Use only A–Z, 0–9, spaces and + - . / ?';
  }
}
