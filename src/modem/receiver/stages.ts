/** When each stage of a slot starts, and how much work it does. */
import type { PerMode } from './frameFormat';

export interface PassPlan {
  readonly maxCandidateCount: number;
  /** True to spend the retries for strong signals that fail to decode. */
  readonly hasRetries: boolean;
}

export interface StagePlan {
  /** `onTime` starts when signals with DT near 0 have ended, and `final` when all have. */
  readonly name: 'early' | 'onTime' | 'final';
  /** The stage is due when this much of the slot's audio has arrived. */
  readonly dueMs: number;
  readonly passes: readonly PassPlan[];
}

const quickPass = (maxCandidateCount: number): PassPlan => ({
  maxCandidateCount,
  hasRetries: false,
});
const deepPass = (maxCandidateCount: number): PassPlan => ({ maxCandidateCount, hasRetries: true });

export const STAGE_PLANS: PerMode<readonly StagePlan[]> = {
  FT8: [
    { name: 'early', dueMs: 11800, passes: [quickPass(60)] },
    { name: 'onTime', dueMs: 13600, passes: [quickPass(150)] },
    { name: 'final', dueMs: 14700, passes: [deepPass(200), deepPass(200), deepPass(200)] },
  ],
  FT4: [
    { name: 'onTime', dueMs: 5600, passes: [quickPass(60), quickPass(100)] },
    { name: 'final', dueMs: 6144, passes: [deepPass(200), deepPass(200), deepPass(200)] },
  ],
};
