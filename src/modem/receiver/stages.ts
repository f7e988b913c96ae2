/** When each stage of a slot starts, and how much work it does. */
import type { PerMode } from './frameFormat';

export interface PassPlan {
  readonly maxCandidateCount: number;
  /** True to include the attempts that cost much and seldom succeed. */
  readonly isThorough: boolean;
  /** True to look afterwards for the stations of earlier slots that are still missing. */
  readonly searchesPredictions?: boolean;
}

export interface StagePlan {
  /** `onTime` starts when signals with DT near 0 have ended, and `final` when all have. */
  readonly name: 'early' | 'onTime' | 'final';
  /** The stage is due when this much of the slot's audio has arrived. */
  readonly dueMs: number;
  readonly passes: readonly PassPlan[];
}

const THOROUGH_PASS: PassPlan = { maxCandidateCount: 200, isThorough: true };
const PREDICTING_PASS: PassPlan = { ...THOROUGH_PASS, searchesPredictions: true };
const STRONG_SIGNAL_PASS: PassPlan = { maxCandidateCount: 60, isThorough: false };
const QUICK_PASS: PassPlan = { maxCandidateCount: 120, isThorough: false };
const FINAL_PASSES = [PREDICTING_PASS, THOROUGH_PASS, THOROUGH_PASS];

/** Precedes a stage's passes when they are repeated on audio whose gap has been repaired. */
export const RESTART_PASS = QUICK_PASS;

export const STAGE_PLANS: PerMode<readonly StagePlan[]> = {
  FT8: [
    { name: 'early', dueMs: 11800, passes: [STRONG_SIGNAL_PASS] },
    { name: 'onTime', dueMs: 13600, passes: [QUICK_PASS] },
    { name: 'final', dueMs: 14700, passes: FINAL_PASSES },
  ],
  FT4: [
    { name: 'onTime', dueMs: 5600, passes: [STRONG_SIGNAL_PASS, QUICK_PASS] },
    { name: 'final', dueMs: 6144, passes: FINAL_PASSES },
  ],
};
