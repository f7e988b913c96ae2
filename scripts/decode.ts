/** Streams WAV files through the app's receiver and prints one JSON line per file. */
import { Command, InvalidArgumentError, Option } from 'commander';
import { isEncodableCallsign } from '@modem/message';
import { MODES } from '@modem/mode';
import { MAX_FREQ_HZ, MIN_FREQ_HZ } from '@modem/receiver';
import type { ModemDecode } from '@modem/worker/protocol';
import { getErrorMessage } from '@utils/errors';
import {
  readModemAudio,
  RecordingDecoder,
  type RecordingOptions,
} from './support/RecordingDecoder';

function parseCallsign(value: string): string {
  const callsign = value.trim().toUpperCase();
  if (!isEncodableCallsign(callsign)) {
    throw new InvalidArgumentError('A callsign must be 3 to 11 letters, digits or slashes.');
  }
  return callsign;
}

function parseFrequency(value: string): number {
  const freqHz = Number(value);
  if (!(freqHz >= MIN_FREQ_HZ && freqHz <= MAX_FREQ_HZ)) {
    throw new InvalidArgumentError(`The frequency must be in ${MIN_FREQ_HZ}..${MAX_FREQ_HZ} Hz.`);
  }
  return freqHz;
}

function formatDecode({ message, snrDb, dtSec, freqHz, isAssisted }: ModemDecode): object {
  return {
    message,
    snrDb: Math.round(snrDb),
    dtSec: Number(dtSec.toFixed(2)),
    freqHz: Math.round(freqHz),
    ...(isAssisted ? { isAssisted } : {}),
  };
}

function decodeFiles(files: readonly string[], options: RecordingOptions): void {
  const { myCall, partnerCall, partnerFreq } = options;
  if ((partnerCall || partnerFreq) && !(myCall && partnerCall && partnerFreq)) {
    command.error('error: a contact needs all of --my-call, --partner-call and --partner-freq');
  }
  const decoder = new RecordingDecoder(options);
  for (const file of files) {
    try {
      const { cpuMs, decodes } = decoder.decodeRecording(readModemAudio(file));
      console.log(
        JSON.stringify({ file, cpuMs: Math.round(cpuMs), decodes: decodes.map(formatDecode) }),
      );
    } catch (error) {
      console.error(`error: ${getErrorMessage(error)}`);
      decoder.skipSlot();
      process.exitCode = 1;
    }
  }
}

const command = new Command('decode')
  .description("Streams WAV files through the app's receiver and prints one JSON line per file.")
  .argument('<files...>', 'WAV files that each begin at the start of a slot')
  .addOption(new Option('--mode <mode>', 'protocol').choices(MODES).default('FT8'))
  .option('--sequence', 'treat the files as consecutive slots, so that each predicts the next')
  .option('--my-call <callsign>', 'our own callsign', parseCallsign)
  .option('--partner-call <callsign>', 'the station whose report we await', parseCallsign)
  .option('--partner-freq <hz>', "that station's audio frequency", parseFrequency)
  .action(decodeFiles);

command.parse();
