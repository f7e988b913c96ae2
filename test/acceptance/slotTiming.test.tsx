import { act, screen } from '@testing-library/react-native';

import { SimulatedBand } from '@dev/band';
import { FakeClock } from '@dev/fakes/FakeClock';
import { InProcessDecoderHost } from '@dev/fakes/InProcessDecoderHost';
import { createTestPlatform, TEST_START_MS } from '@test/support/createTestPlatform';
import { renderApp } from '@test/support/renderApp';

test('the table shows the decodes of real audio within 2 s of the slot ending', async () => {
  const clock = new FakeClock(TEST_START_MS);
  const stationDecoderHost = new InProcessDecoderHost();
  const { audioInput } = new SimulatedBand({ clock, stationDecoderHost, stationCount: 8 });
  const platform = createTestPlatform({
    clock,
    audioInput,
    decoderHost: new InProcessDecoderHost(),
  });
  await renderApp({ platform });

  await act(() => clock.advanceTo(TEST_START_MS + 17_000));

  expect(screen.getByRole('heading', { name: '12:00:00 · Even' })).toBeVisible();
  expect(screen.getAllByRole('button', { name: / dB, .*12:00:00$/ }).length).toBeGreaterThan(1);
});
