export { runAllSteps, streamAudio } from './streamAudio';
export {
  type StageEnd,
  StreamingReceiver,
  type StreamingReceiverOptions,
} from './StreamingReceiver';
export { warmUpReceiver, type WarmUpResult } from './warmUp';
export { MAX_FREQ_HZ, MIN_FREQ_HZ } from './sync/CandidateSearch';
