import { screen } from '@testing-library/react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ScreenHeader } from '../src';
import { renderUi } from './renderUi';

describe('Screen', () => {
  beforeEach(() => {
    jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 47, right: 0, bottom: 34, left: 0 });
  });

  it('pads list content past the bottom inset', async () => {
    const renderList = jest.fn();

    await renderUi(<Screen mode="list">{renderList}</Screen>);

    expect(renderList.mock.lastCall).toMatchObject([
      { contentContainerStyle: { paddingBottom: 38 } },
    ]);
  });

  it('omits the bottom inset with hasTabBar', async () => {
    const renderList = jest.fn();

    await renderUi(
      <Screen mode="list" hasTabBar>
        {renderList}
      </Screen>,
    );

    expect(renderList.mock.lastCall).toMatchObject([
      { contentContainerStyle: { paddingBottom: 20 } },
    ]);
  });
});

describe('ScreenHeader', () => {
  it('renders a string title as a heading', async () => {
    await renderUi(<ScreenHeader title="Stats" />);

    expect(screen.getByRole('heading', { name: 'Stats' })).toBeOnTheScreen();
  });
});
