import type { LogEntryFields } from '@appTypes/LogEntry';
import type { Qso } from '@appTypes/Qso';
import type { MessageRefusal } from '@modem/message';
import type { Platform } from '@platform/Platform';

import type { ProfileService } from '../ProfileService';
import type { ClockService } from './ClockService';
import type { ReceiveService } from './ReceiveService';
import type { TransmitService } from './TransmitService';

export interface QsoDependencies {
  readonly platform: Pick<Platform, 'getRandom' | 'lifecycle'>;
  readonly profile: ProfileService;
  readonly clock: ClockService;
  readonly receive: ReceiveService;
  readonly transmit: TransmitService;
  readonly logbook: { addContact(id: string, fields: LogEntryFields): Promise<void> };
}

export type QsoNotice =
  | { readonly kind: 'cqUnanswered' }
  /** `notLogged`: the operator ended the contact before both reports were exchanged. */
  | { readonly kind: 'noAnswer' | 'notLogged'; readonly partnerCall: string }
  | { readonly kind: 'messageRefused'; readonly text: string; readonly refusal: MessageRefusal };

export interface LoggedContact {
  readonly id: string;
  readonly fields: LogEntryFields;
}

export interface QsoServiceState {
  /** null while Idle. An ended contact remains until the next one begins. */
  readonly qso: Qso | null;
  readonly isCqRun: boolean;
  /** True from backgrounding until the operator resumes or cancels. Nothing is sent meanwhile. */
  readonly isResumePending: boolean;
  readonly freeText: string | null;
  readonly notice: QsoNotice | null;
  readonly lastLogged: LoggedContact | null;
}

/** Free text for one slot, which the operator did not queue by hand. */
export interface AutomaticText {
  readonly text: string;
  readonly slotStartMs: number;
}
