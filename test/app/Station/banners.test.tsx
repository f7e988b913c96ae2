import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderStation } from '@test/support/renderStation';

const VIEWPORT_HEIGHT = 170;

describe('banners', () => {
  /** Jest has no layout engine, so this reports the heights of the stack. */
  async function renderBanners(contentHeight) {
    const app = await renderStation({ profile: { isDialConfirmed: false } });
    const banner = screen.getByText(/^Tune your radio/);
    fireEvent(banner, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
    fireEvent(banner, 'contentSizeChange', 320, contentHeight);
    return { ...app, banner };
  }

  test('have no More button while they fit', async () => {
    await renderBanners(VIEWPORT_HEIGHT);

    expect(screen.queryByRole('button', { name: /^More notices/ })).toBeNull();
  });

  test('scroll down from More when they overflow', async () => {
    const { user } = await renderBanners(VIEWPORT_HEIGHT + 60);

    await user.press(screen.getByRole('button', { name: 'More notices below' }));

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 60 });
  });

  test('scroll back to the top from More at their end', async () => {
    const { user, banner } = await renderBanners(VIEWPORT_HEIGHT + 60);
    fireEvent.scroll(banner, { nativeEvent: { contentOffset: { y: 60 } } });

    await user.press(screen.getByRole('button', { name: 'More notices above' }));

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 0 });
  });
});
