import { z } from 'zod';

import { checkMessage } from '@modem/message';
import { formatFreeTextRefusal } from '@utils/formatRefusal';

/** Converts typed text to the free text that is transmitted. */
export const loopMessageSchema = z.string().transform((text, context) => {
  const message = checkMessage(text, { asFreeText: true });
  if (!message.isValid) {
    context.addIssue({ code: 'custom', message: formatFreeTextRefusal(message) });
    return z.NEVER;
  }
  return message.text;
});

/** QRZ does not document the format of a key, so only what no key can hold is refused. */
export const qrzApiKeySchema = z
  .string()
  .trim()
  .min(1, { error: 'Paste the API key of your logbook.', abort: true })
  .regex(/^[!-~]{1,200}$/, 'Paste only the key, without spaces or other text.');
