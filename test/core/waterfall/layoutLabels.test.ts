import { layoutLabels } from '@core/waterfall/layoutLabels';

const OPTIONS = { myCall: 'W9XYZ', waterfallWidth: 300, laneCount: 2, getLabelWidth: () => 50 };

function createDecode(fromCall, freqHz, changes = {}) {
  return { id: fromCall, fromCall, freqHz, mode: 'FT8', snrDb: -10, isCQ: false, ...changes };
}

test('centres a label on its signal', () => {
  expect(layoutLabels([createDecode('K1ABC', 1475)], OPTIONS)).toMatchObject([{ left: 125 }]);
});

test('keeps labels inside the waterfall', () => {
  const labels = layoutLabels([createDecode('K1ABC', 50), createDecode('G0XYZ', 2950)], OPTIONS);

  expect(labels.map(label => label.left)).toEqual([0, 250]);
});

test('gives the lanes of one frequency to a call to the user, then to a CQ', () => {
  const decodes = [
    createDecode('K1ABC', 1000, { snrDb: 20 }),
    createDecode('G0XYZ', 1050, { isCQ: true }),
    createDecode('PA9XYZ', 1100, { toCall: 'W9XYZ', snrDb: -24 }),
  ];

  expect(layoutLabels(decodes, OPTIONS)).toMatchObject([
    { callsign: 'PA9XYZ', kind: 'toMe', laneIndex: 0 },
    { callsign: 'G0XYZ', kind: 'cq', laneIndex: 1 },
  ]);
});

test('limits the number of labels on a busy band', () => {
  const decodes = Array.from({ length: 80 }, (_, index) => createDecode(`K${index}A`, index * 35));

  expect(layoutLabels(decodes, OPTIONS)).toHaveLength(5);
});

test('omits a decode without a sender', () => {
  expect(layoutLabels([createDecode(null, 1000)], OPTIONS)).toEqual([]);
});
