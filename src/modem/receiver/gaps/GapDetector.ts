/**
 * Finds audio that was dropped without a trace in the timestamps. Such a gap advances every signal
 * by the same time at the same instant, so the strongest decodes reveal it: their timing gives its
 * position and rough length, and their phase steps, each 2π × frequency × length, the exact length.
 */
import { TWO_PI } from '../../dsp/complex';
import { MODEM_SAMPLE_RATE_HZ } from '../../mode';
import { type FrameFormat, type PerMode, SAMPLES_PER_SYMBOL } from '../frameFormat';
import { clampValue, findMaxIndex } from '../numeric';
import type { SlotSpectrum } from '../SlotSpectrum';
import type { Steps } from '../steps';
import { BasebandSynthesizer } from '../subtraction/BasebandSynthesizer';
import type { SubtractedSignal } from '../subtraction/SignalCanceller';
import type { AudioGap } from './repairGaps';
import { ReferenceSignal } from './ReferenceSignal';

const MAX_REFERENCE_COUNT = 8;
/** The references that agree on a gap must be at least this many, and a majority. */
const MIN_AGREEING_COUNT = 2;
/** Timing is measured coherently within windows of this length, and in power between them. */
const WINDOW_SAMPLES = 3 * SAMPLES_PER_SYMBOL;
/** Delays cover ±100 ms for FT8 and ±60 ms for FT4. */
const MAX_DELAY_STEPS = 20;
const DELAY_COUNT = 2 * MAX_DELAY_STEPS + 1;
const DELAY_STEP_SAMPLES: PerMode<number> = { FT8: 1, FT4: 2 };
/** A sample-clock error of 1000 ppm looks like a timing step just below this one. */
const MIN_GAP_STEPS = 1.5;
const AGREEMENT_STEPS = 0.8;
/** A reference sees a gap if splitting it there raises its match by this fraction. */
const MIN_MATCH_GAIN = 0.03;
/** Span on each side of the gap over which its position and the phase steps are measured. */
const EDGE_SAMPLES = 2 * SAMPLES_PER_SYMBOL;
const LOCATION_RADIUS_SAMPLES = 1.5 * WINDOW_SAMPLES;

/** A reference's best delays, in steps, before and after a window boundary. */
interface Split {
  readonly reference: ReferenceSignal;
  readonly delayBefore: number;
  readonly delayAfter: number;
  readonly matchGain: number;
}

export class GapDetector {
  private readonly references: readonly ReferenceSignal[];
  private readonly delayStep: number;
  private readonly audioSamplesPerSample: number;

  constructor(
    format: FrameFormat,
    private readonly spectrum: SlotSpectrum,
  ) {
    const synthesizer = new BasebandSynthesizer(format);
    this.references = Array.from(
      { length: MAX_REFERENCE_COUNT },
      () => new ReferenceSignal(format, spectrum, synthesizer),
    );
    this.delayStep = DELAY_STEP_SAMPLES[format.mode];
    this.audioSamplesPerSample = format.audioSamplesPerSymbol / SAMPLES_PER_SYMBOL;
  }

  *findGap(signals: readonly SubtractedSignal[]): Steps<AudioGap | undefined> {
    const strongest = signals
      .filter(signal => signal.meanPower > 0)
      .sort((a, b) => b.meanPower / b.noisePower - a.meanPower / a.noisePower)
      .slice(0, MAX_REFERENCE_COUNT);
    if (strongest.length < MIN_AGREEING_COUNT) {
      return undefined;
    }
    const splitsByReference: Split[][] = [];
    for (const [index, signal] of strongest.entries()) {
      this.references[index].loadSignal(signal);
      splitsByReference.push(this.measureSplits(this.references[index]));
      yield;
    }
    const totalGains = Float64Array.from(splitsByReference[0], (_, index) =>
      splitsByReference.reduce((sum, splits) => sum + splits[index].matchGain, 0),
    );
    const boundary = findMaxIndex(totalGains);
    const splits = selectAgreeingSplits(splitsByReference.map(all => all[boundary]));
    if (splits.length === 0) {
      return undefined;
    }
    const gapSample = this.locateGap(splits, boundary * WINDOW_SAMPLES);
    return {
      index: gapSample * this.audioSamplesPerSample,
      length: this.measureLength(splits, gapSample),
    };
  }

  /** Returns the split at each window boundary. */
  private measureSplits(reference: ReferenceSignal): Split[] {
    const windowCount = Math.ceil(this.spectrum.endSample / WINDOW_SAMPLES);
    const cumulativeMatches = [new Float64Array(DELAY_COUNT)];
    for (let window = 0; window < windowCount; window++) {
      const first = window * WINDOW_SAMPLES;
      const matches = cumulativeMatches[window].slice();
      for (let index = 0; index < DELAY_COUNT; index++) {
        const delay = (index - MAX_DELAY_STEPS) * this.delayStep;
        matches[index] += reference.computeMatch(first, first + WINDOW_SAMPLES, delay);
      }
      cumulativeMatches.push(matches);
    }
    const totals = cumulativeMatches[windowCount];
    const unsplitMatch = totals[findMaxIndex(totals)];
    return cumulativeMatches.map(matches => {
      const before = findPeak(matches);
      const after = findPeak(totals.map((total, index) => total - matches[index]));
      const matchGain = (before.match + after.match) / unsplitMatch - 1;
      return { reference, delayBefore: before.delay, delayAfter: after.delay, matchGain };
    });
  }

  private getDelaySamples(delaySteps: number): number {
    return Math.round(delaySteps * this.delayStep) | 0;
  }

  /** Returns the sample near `roughSample` at which the references change from one delay to the other. */
  private locateGap(splits: readonly Split[], roughSample: number): number {
    const firstSample = roughSample - LOCATION_RADIUS_SAMPLES;
    const matches = new Float64Array(2 * LOCATION_RADIUS_SAMPLES + 1).map((_, offset) => {
      const sample = firstSample + offset;
      let sum = 0;
      for (const { reference, delayBefore, delayAfter } of splits) {
        sum +=
          reference.computeMatch(sample - EDGE_SAMPLES, sample, this.getDelaySamples(delayBefore)) +
          reference.computeMatch(sample, sample + EDGE_SAMPLES, this.getDelaySamples(delayAfter));
      }
      return sum;
    });
    return clampValue(firstSample + findMaxIndex(matches), 0, this.spectrum.endSample);
  }

  /** Returns the length, in audio samples, that best explains the references' phase steps. */
  private measureLength(splits: readonly Split[], gapSample: number): number {
    const audioSamplesPerStep = this.delayStep * this.audioSamplesPerSample;
    const meanSteps = splits.reduce((sum, split) => sum + getGapSteps(split), 0) / splits.length;
    const radius = Math.round(AGREEMENT_STEPS * audioSamplesPerStep);
    const firstLength = Math.round(meanSteps * audioSamplesPerStep) - radius;
    const fits = new Float64Array(2 * radius + 1);
    for (const { reference, delayBefore, delayAfter } of splits) {
      const earlierDelay = this.getDelaySamples(delayBefore);
      const laterDelay = this.getDelaySamples(delayAfter);
      const before = reference.correlateRange(gapSample - EDGE_SAMPLES, gapSample, earlierDelay);
      const after = reference.correlateRange(gapSample, gapSample + EDGE_SAMPLES, laterDelay);
      const phaseStep = Math.atan2(after.im, after.re) - Math.atan2(before.im, before.re);
      // The change of delay has accounted for this much of the baseband waveform's own advance.
      const assumedLength = (earlierDelay - laterDelay) * this.audioSamplesPerSample;
      const assumedCycles = (reference.centreFreqHz - reference.baseFreqHz) * assumedLength;
      fits.forEach((_, offset) => {
        const cycles = reference.centreFreqHz * (firstLength + offset) - assumedCycles;
        fits[offset] += Math.cos(phaseStep - (TWO_PI * cycles) / MODEM_SAMPLE_RATE_HZ);
      });
    }
    return firstLength + findMaxIndex(fits);
  }
}

function getGapSteps({ delayBefore, delayAfter }: Split): number {
  return delayBefore - delayAfter;
}

/** Returns the splits that agree on one gap, or none if they are too few. */
function selectAgreeingSplits(splits: readonly Split[]): Split[] {
  const gapSteps = splits.map(getGapSteps).sort((a, b) => a - b);
  const medianSteps = gapSteps[gapSteps.length >> 1];
  const agreeing = splits.filter(
    split =>
      split.matchGain > MIN_MATCH_GAIN &&
      Math.abs(getGapSteps(split) - medianSteps) < AGREEMENT_STEPS,
  );
  const isMajority = agreeing.length >= MIN_AGREEING_COUNT && 2 * agreeing.length > splits.length;
  return isMajority && Math.abs(medianSteps) >= MIN_GAP_STEPS ? agreeing : [];
}

/** Returns the highest match, and its delay in steps by parabolic interpolation. */
function findPeak(matches: Float64Array): { readonly match: number; readonly delay: number } {
  const index = clampValue(findMaxIndex(matches), 1, DELAY_COUNT - 2);
  const curvature = 2 * matches[index] - matches[index - 1] - matches[index + 1];
  const vertex = curvature > 0 ? (matches[index + 1] - matches[index - 1]) / (2 * curvature) : 0;
  return { match: matches[index], delay: index + clampValue(vertex, -1, 1) - MAX_DELAY_STEPS };
}
