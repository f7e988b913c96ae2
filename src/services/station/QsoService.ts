import mitt from 'mitt';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import type { Decode } from '@appTypes/Decode';
import type { Unsubscribe } from '@appTypes/Unsubscribe';
import { composeMessage } from '@core/message/composeMessage';
import { MAX_RX_FREQ_HZ } from '@core/profile';
import * as commands from '@core/qso/commands';
import { isWorkingPartner } from '@core/qso/contact';
import { createLogFields } from '@core/qso/logFields';
import { chooseReply, expireSlot, receiveDecode } from '@core/qso/reception';
import {
  findNewlyConfirmedQsos,
  IDLE_SEQUENCER,
  isActive,
  type SequencerContext,
  type SequencerState,
} from '@core/qso/sequencerState';
import * as transmission from '@core/qso/transmission';
import { getOppositeParity } from '@core/slot';
import { hasStationChanged } from '@core/transmitRules';
import type { MessageRefusal } from '@modem/message';

import type { Service } from '../Service';
import { findExpiryNotice, findNotLoggedNotice, findRefusalNotice } from './qsoNotices';
import type {
  AutomaticText,
  LoggedContact,
  QsoDependencies,
  QsoNotice,
  QsoServiceState,
} from './qsoTypes';
import type { SlotProgress } from './ReceiveService';
import { subscribeToSlotDeadlines } from './slotDeadlines';
import { subscribeToEvent, unsubscribeAll } from './subscriptions';
import {
  createAutomaticRequest,
  createMessageRequest,
  type KeyedRequest,
} from './transmitRequests';

export type * from './qsoTypes';

/** Runs the sequencer on decodes and commands, queues its messages and logs its contacts. */
export class QsoService implements Service {
  readonly events = mitt<{ logged: LoggedContact }>();
  readonly store = createStore<QsoServiceState>(() => ({
    qso: null,
    isCqRun: false,
    isResumePending: false,
    freeText: null,
    notice: null,
    lastLogged: null,
  }));

  private readonly subscriptions: Unsubscribe[] = [];
  private state = IDLE_SEQUENCER;
  private isAutoReplyEnabled = false;
  private automaticText: AutomaticText | null = null;
  /** The latest slot for which a reply has been chosen. */
  private repliedSlotMs = 0;
  /** Describes the request that TransmitService holds. */
  private requestKey: string | undefined;

  constructor(private readonly dependencies: QsoDependencies) {}

  start(): void {
    const { clock, platform, profile, receive } = this.dependencies;
    this.subscriptions.push(
      subscribeToEvent(receive.events, 'decodes', decodes => this.handleDecodes(decodes)),
      subscribeToEvent(receive.events, 'slotDecoded', progress => this.handleSlot(progress)),
      subscribeToSlotDeadlines(clock, profile, progress => this.handleSlot(progress)),
      subscribeToEvent(clock.events, 'change', () => {
        this.repliedSlotMs = Math.min(this.repliedSlotMs, clock.getNowMs() - 1);
      }),
      profile.subscribe((current, previous) => {
        if (hasStationChanged(current, previous)) {
          this.automaticText = null;
          this.setState(commands.clearContacts(this.state));
        } else {
          this.setState(commands.followCqParity(this.state, current.cqParity));
        }
      }),
      platform.lifecycle.subscribe(lifecycleState => {
        if (lifecycleState === 'background') {
          this.automaticText = null;
          this.store.setState({ isResumePending: isActive(this.state) });
          this.setState(commands.dropOneTimeMessages(this.state));
        }
      }),
    );
  }

  stop(): void {
    unsubscribeAll(this.subscriptions);
  }

  canAnswer({ fromCall, dialFreqHz, mode }: Decode): boolean {
    const profile = this.dependencies.profile.getProfile();
    const isSameTuning = dialFreqHz === profile.dialFreqHz && mode === profile.defaultMode;
    return isSameTuning && fromCall !== null && fromCall !== profile.callsign;
  }

  /** Works the sender of `decode`. Returns false if that is not possible. */
  answerDecode(decode: Decode): boolean {
    return (
      this.canAnswer(decode) &&
      this.runCommand(commands.answerDecode(this.state, decode, this.getContext()))
    );
  }

  callCq(): void {
    this.runCommand(commands.callCq(this.state, this.getContext()));
  }

  sendStep(step: commands.ComposerStep): void {
    this.runCommand(commands.selectStep(this.state, step));
  }

  /** Queues `text` for one transmission. Returns why it cannot be sent, or null. */
  sendFreeText(text: string): MessageRefusal | null {
    const context = this.getContext();
    const message = composeMessage({ step: 'freeText', text }, context.profile);
    if (!message.refusal) {
      this.runCommand(commands.queueFreeText(this.state, message.text, context));
    }
    return message.refusal;
  }

  /** Ends the contact and the CQ run, drops what is queued and stops the message on air. */
  cancel(): void {
    this.runCommand(commands.cancelAll(this.state));
    this.dependencies.transmit.abortTransmission();
  }

  resume(): void {
    this.runCommand(this.state);
  }

  dismissNotice(): void {
    this.store.setState({ notice: null });
  }

  dismissLastLogged(): void {
    this.store.setState({ lastLogged: null });
  }

  /** While enabled, a station that calls us is answered if no contact is in progress. */
  setAutoReplyEnabled(isEnabled: boolean): void {
    this.isAutoReplyEnabled = isEnabled;
  }

  /** Sends free text in one slot, unless a contact is in progress then. null withdraws it. */
  scheduleAutomaticText(automaticText: AutomaticText | null): void {
    this.automaticText = automaticText;
    this.updateRequest();
  }

  /** True if no contact is in progress and nothing is queued or on air. */
  isIdle(): boolean {
    const { transmit } = this.dependencies;
    return !isActive(this.state) && !transmit.store.getState().queued && !transmit.isTransmitting();
  }

  private getContext(): SequencerContext {
    const { clock, platform, profile, receive, transmit } = this.dependencies;
    return {
      profile: profile.getProfile(),
      nowMs: clock.getNowMs(),
      isAutoReplyOn: this.isAutoReplyEnabled && transmit.isAutomationAllowed(),
      createId: createUuid,
      getRandom: platform.getRandom,
      findGrid: callsign => receive.findGrid(callsign),
    };
  }

  /** Applies the result of a command. If its message cannot be sent, nothing changes. */
  private runCommand(state: SequencerState): boolean {
    const notice = findRefusalNotice(state, this.getContext());
    this.dependencies.transmit.recordUserInteraction();
    this.store.setState({ notice });
    if (!notice) {
      this.store.setState({ isResumePending: false });
      this.setState(state);
    }
    return !notice;
  }

  private handleDecodes(decodes: readonly Decode[]): void {
    const context = this.getContext();
    this.setState(
      decodes
        .filter(decode => this.canAnswer(decode))
        .reduce((state, decode) => receiveDecode(state, decode, context), this.state),
    );
    // A caller that is decoded after the reply was due can still be selected.
    if (this.state.callers[0]?.slotStartMs === this.repliedSlotMs) {
      this.handleSlot({ slotStartMs: this.repliedSlotMs, stage: 'onTime' });
    }
  }

  private handleSlot({ slotStartMs, stage }: SlotProgress): void {
    this.repliedSlotMs = Math.max(this.repliedSlotMs, slotStartMs);
    if (this.store.getState().isResumePending) {
      return;
    }
    const context = this.getContext();
    this.setState(chooseReply(this.state, slotStartMs, context));
    if (stage === 'onTime') {
      return;
    }
    const state = expireSlot(this.state, slotStartMs, context);
    this.setState(state, findExpiryNotice(state, this.state));
  }

  private setState(nextState: SequencerState, notice: QsoNotice | null = null): void {
    const previous = this.state;
    const refusalNotice = findRefusalNotice(nextState, this.getContext());
    const state = refusalNotice ? commands.cancelAll(nextState) : nextState;
    this.state = state;
    if (state !== previous) {
      this.store.setState(current => ({
        qso: state.qso,
        isCqRun: state.isCqRun,
        freeText: state.freeText?.text ?? null,
        isResumePending: current.isResumePending && isActive(state),
        notice: refusalNotice ?? notice ?? current.notice,
      }));
      this.dependencies.transmit.setContactActive(isActive(state));
      this.logContacts(state, previous);
      this.followPartner(state, previous);
    }
    this.updateRequest();
  }

  private logContacts(state: SequencerState, previous: SequencerState): void {
    const { logbook, profile } = this.dependencies;
    for (const qso of findNewlyConfirmedQsos(state, previous)) {
      const contact = { id: qso.id, fields: createLogFields(qso, profile.getProfile()) };
      void logbook.addContact(contact.id, contact.fields);
      this.store.setState({ lastLogged: contact });
      this.events.emit('logged', contact);
    }
  }

  private followPartner({ qso }: SequencerState, previous: SequencerState): void {
    const { profile, receive } = this.dependencies;
    if (!qso?.partnerCall || !isWorkingPartner(qso)) {
      receive.setPartner(null);
      return;
    }
    const { partnerCall: call, partnerFreqHz: freqHz } = qso;
    receive.setPartner({ call, freqHz, parity: getOppositeParity(qso.myParity) });
    if (qso.id !== previous.qso?.id) {
      void profile.update({ rxFreqHz: Math.min(Math.max(Math.round(freqHz), 0), MAX_RX_FREQ_HZ) });
    }
  }

  private updateRequest(): void {
    const request = this.store.getState().isResumePending ? null : this.createRequest();
    if (request?.key !== this.requestKey) {
      this.requestKey = request?.key;
      this.dependencies.transmit.setRequest(request);
    }
  }

  private createRequest(): KeyedRequest | null {
    const context = this.getContext();
    const message = transmission.getNextMessage(this.state, context);
    if (!message) {
      const automaticText = isActive(this.state) ? null : this.automaticText;
      return automaticText && createAutomaticRequest(automaticText, context.profile);
    }
    return {
      ...createMessageRequest(message, context.profile),
      isLastRepetition: () => transmission.isLastRepetition(this.state, message, this.getContext()),
      onStart: () => {
        this.setState(transmission.startTransmission(this.state, message, this.getContext()));
      },
      onEnd: (slotStartMs, isComplete) => this.handleEnd(message, slotStartMs, isComplete),
    };
  }

  private handleEnd(
    message: transmission.OutgoingMessage,
    slotStartMs: number,
    isComplete: boolean,
  ): void {
    const state = isComplete
      ? transmission.completeTransmission(this.state, message, slotStartMs)
      : transmission.dropSentText(this.state, message);
    this.setState(state, findNotLoggedNotice(state, this.state));
  }
}
