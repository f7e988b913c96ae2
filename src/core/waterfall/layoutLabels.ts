import type { Decode } from '@appTypes/Decode';
import { MODE_PARAMETERS } from '@modem/mode';

import { convertFreqToX } from './spectrumScale';

export type LabelKind = 'toMe' | 'cq' | 'other';

export interface CallsignLabel {
  readonly id: string;
  readonly callsign: string;
  readonly kind: LabelKind;
  readonly left: number;
  readonly width: number;
  /** Row of labels within the slot; 0 is the lowest. */
  readonly laneIndex: number;
}

export interface LabelLayoutOptions {
  readonly myCall: string;
  readonly waterfallWidth: number;
  readonly laneCount: number;
  readonly getLabelWidth: (callsign: string, kind: LabelKind) => number;
}

const KIND_PRIORITIES: Record<LabelKind, number> = { toMe: 0, cq: 1, other: 2 };
/** One label per this much width leaves most of the signals uncovered. */
const WIDTH_PER_LABEL = 72;
const LABEL_GAP = 8;

function getLabelKind(decode: Decode, myCall: string): LabelKind {
  if (decode.toCall === myCall) {
    return 'toMe';
  }
  return decode.isCQ ? 'cq' : 'other';
}

/** Centres labels on their signals without overlap: calls to the user first, then CQs, by SNR. */
export function layoutLabels(
  decodes: readonly Decode[],
  { myCall, waterfallWidth, laneCount, getLabelWidth }: LabelLayoutOptions,
): CallsignLabel[] {
  const getPriority = (decode: Decode): number => KIND_PRIORITIES[getLabelKind(decode, myCall)];
  const rankedDecodes = [...decodes].sort(
    (a, b) => getPriority(a) - getPriority(b) || b.snrDb - a.snrDb,
  );
  const laneIndexes = Array.from({ length: laneCount }, (_, index) => index);
  const labels: CallsignLabel[] = [];

  for (const decode of rankedDecodes) {
    if (labels.length >= waterfallWidth / WIDTH_PER_LABEL) {
      break;
    }
    const callsign = decode.fromCall;
    if (callsign === null) {
      continue;
    }
    const kind = getLabelKind(decode, myCall);
    const width = getLabelWidth(callsign, kind);
    const centerFreqHz = decode.freqHz + MODE_PARAMETERS[decode.mode].bandwidthHz / 2;
    const centeredLeft = convertFreqToX(centerFreqHz, waterfallWidth) - width / 2;
    const left = Math.min(Math.max(centeredLeft, 0), waterfallWidth - width);
    const neighbors = labels.filter(
      label => left < label.left + label.width + LABEL_GAP && label.left < left + width + LABEL_GAP,
    );
    const laneIndex = laneIndexes.find(index => neighbors.every(it => it.laneIndex !== index));
    if (laneIndex !== undefined) {
      labels.push({ id: decode.id, callsign, kind, left, width, laneIndex });
    }
  }
  return labels;
}
