import { act, screen } from '@testing-library/react-native';

import { openTab } from '@test/support/renderApp';
import { enableTransmit, getDecodeRow, renderStation } from '@test/support/renderStation';

async function answerCq() {
  const app = await renderStation();
  await enableTransmit();
  await app.station.receiveSlot({ slot: 0, messages: ['CQ K1ABC FN42'] });
  await app.user.press(getDecodeRow('CQ K1ABC FN42'));
  return app;
}

async function sendFreeText(user, text) {
  await user.paste(screen.getByLabelText('Free text'), text);
  await user.press(screen.getByRole('button', { name: 'Send free text' }));
}

test('disables the directed steps without a partner', async () => {
  await renderStation();

  for (const name of ['Reply', 'Report', 'RR73', '73']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('a composer button replaces the queued message', async () => {
  const { user } = await answerCq();

  await user.press(screen.getByRole('button', { name: 'Report' }));

  expect(screen.getByLabelText('Next odd slot')).toHaveTextContent(/K1ABC W9XYZ -12$/);
});

test('says that a queued message waits for TX Enable', async () => {
  const { user } = await renderStation();

  await user.press(screen.getByRole('button', { name: 'CQ' }));

  expect(screen.getByText('Turn on TX Enable to send it.')).toBeVisible();
});

test('queues free text in upper case', async () => {
  const { user } = await renderStation();

  await sendFreeText(user, 'tnx 73 gl');

  expect(screen.getByLabelText(/^Next \w+ slot$/)).toHaveTextContent(/TNX 73 GL$/);
});

test('keeps refused free text and names the allowed characters', async () => {
  const { user } = await renderStation();

  await sendFreeText(user, 'TNX, 73!');

  expect(screen.getByText(/^Use only A–Z/)).toBeVisible();
  expect(screen.getByLabelText('Free text')).toHaveDisplayValue('TNX, 73!');
});

test('says whom the partner is working', async () => {
  const { station } = await answerCq();

  await station.receiveSlot({ slot: 2, messages: ['G0XYZ K1ABC -05'] });

  expect(screen.getByText('K1ABC is working G0XYZ.')).toBeVisible();
});

test.each(['Log', 'Map', 'Settings', 'Waterfall'])('Halt on the %s tab stops TX', async tab => {
  const { platform, station, user } = await answerCq();
  await station.advanceToSlot(1, 5000);
  await openTab(user, tab);

  await user.press(screen.getByRole('button', { name: 'Halt TX' }));

  expect(platform.audioOutput.isPlaying()).toBe(false);
});

test('sends nothing after the background until the operator resumes', async () => {
  const { platform, station, user } = await answerCq();
  await act(async () => platform.lifecycle.setState('background'));
  await act(async () => platform.lifecycle.setState('foreground'));
  await station.advanceToSlot(2);

  expect(screen.getByText('Resume contact?')).toBeVisible();
  await user.press(screen.getByRole('button', { name: 'Resume' }));
  await station.advanceToSlot(4);

  expect(station.getTransmissions()).toEqual([{ slot: 3, text: 'K1ABC W9XYZ EN37' }]);
});

test('names the time of a message that is queued for a later slot', async () => {
  const { services, station } = await renderStation();

  await act(async () =>
    services.transmit.setRequest({
      text: 'W9XYZ TEST',
      isFreeText: true,
      isReplaceable: false,
      parity: 'even',
      slotStartMs: station.getSlotStartMs(4),
    }),
  );

  expect(screen.getByLabelText('At 12:01:00')).toHaveTextContent(/W9XYZ TEST$/);
});
