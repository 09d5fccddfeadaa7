import { act, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { Screen } from '../../src/components';

function getRefreshProps() {
  return screen.UNSAFE_getByType(RefreshControl).props;
}

async function pullToRefresh() {
  await act(async () => {
    getRefreshProps().onRefresh();
  });
}

describe('pull to refresh', () => {
  it('spins while onRefresh is pending', async () => {
    render(<Screen onRefresh={() => new Promise(() => {})} />);

    await pullToRefresh();

    expect(getRefreshProps().refreshing).toBe(true);
  });

  it('stops once onRefresh resolves', async () => {
    render(<Screen onRefresh={async () => {}} />);

    await pullToRefresh();

    expect(getRefreshProps().refreshing).toBe(false);
  });
});
