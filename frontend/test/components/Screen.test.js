import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl, ScrollView } from 'react-native';

import { Button, Divider, Screen } from '../../src/components/ui';

function getRefreshProps() {
  return screen.UNSAFE_getByType(RefreshControl).props;
}

async function pullToRefresh() {
  await act(async () => {
    getRefreshProps().onRefresh();
  });
}

describe('pull to refresh', () => {
  it('sets refreshing while onRefresh is pending', async () => {
    render(<Screen onRefresh={() => new Promise(() => {})} />);

    await pullToRefresh();

    expect(getRefreshProps().refreshing).toBe(true);
  });

  it('clears refreshing once onRefresh resolves', async () => {
    render(<Screen onRefresh={async () => {}} />);

    await pullToRefresh();

    expect(getRefreshProps().refreshing).toBe(false);
  });
});

describe('the divider above the footer', () => {
  it.each([
    ['shows when the content overflows', 700, 1],
    ['is hidden when the content fits', 500, 0],
  ])('%s', (_title, contentHeight, expectedDividerCount) => {
    render(<Screen footer={<Button label="Continue" />} />);
    const scrollView = screen.UNSAFE_getByType(ScrollView);

    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 500 } } });
    fireEvent(scrollView, 'contentSizeChange', 360, contentHeight);

    expect(screen.UNSAFE_queryAllByType(Divider)).toHaveLength(expectedDividerCount);
  });
});
