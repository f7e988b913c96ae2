/** Random standard messages between stations of many countries. */
import { formatReport } from '@modem/message';
import type { SeededRandom } from '../band/SeededRandom';
import { createStationProfiles } from '../band/stationProfiles';

const POOL_SIZE = 40;

function generateStation(random: SeededRandom): { call: string; grid: string } {
  return random.selectItem(createStationProfiles(POOL_SIZE, random));
}

export function generateCallsign(random: SeededRandom): string {
  return generateStation(random).call;
}

export function generateReport(random: SeededRandom): string {
  return formatReport(Math.round(random.getUniform(-24, 10)));
}

/** Two callsigns and a grid: the standard message that general priors help least. */
export function generateGridMessage(random: SeededRandom): string {
  const { call, grid } = generateStation(random);
  return `${generateCallsign(random)} ${call} ${grid}`;
}

/** A CQ, a grid, a report or an acknowledgement. */
export function generateMessage(random: SeededRandom): string {
  const { call, grid } = generateStation(random);
  const pair = `${generateCallsign(random)} ${call}`;
  const report = generateReport(random);
  return random.selectItem([
    `CQ ${call} ${grid}`,
    `${pair} ${grid}`,
    `${pair} ${report}`,
    `${pair} R${report}`,
    `${pair} RR73`,
  ]);
}
