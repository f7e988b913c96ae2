import { screen } from '@testing-library/react-native';

import { enableTransmit, renderStation } from '@test/support/renderStation';

test('stops a CQ with a notice after a minute without interaction', async () => {
  const { station, user } = await renderStation({ profile: { watchdogMin: 1 } });
  await enableTransmit();
  await user.press(screen.getByRole('button', { name: 'CQ' }));

  await station.advanceToSlot(7);

  expect(station.getTransmissions().map(({ slot }) => slot)).toEqual([0, 2]);
  expect(screen.getByText('The watchdog stopped TX')).toBeVisible();
  expect(screen.getByRole('switch', { name: 'TX Enable' })).not.toBeChecked();
});
