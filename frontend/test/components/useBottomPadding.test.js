import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '../../src/components/ui/layout/useBottomPadding';

function getPadding({ bottomInset, hasTabBar }) {
  useSafeAreaInsets.mockReturnValue({ top: 0, right: 0, bottom: bottomInset, left: 0 });
  return renderHook(() => useBottomPadding({ hasTabBar })).result.current;
}

describe('useBottomPadding', () => {
  it('returns the bottom inset, plus a margin on Android', () => {
    expect(getPadding({ bottomInset: 48 })).toBe({ ios: 48, android: 56 }[Platform.OS]);
  });

  it('keeps a margin on a phone without an inset', () => {
    expect(getPadding({ bottomInset: 0 })).toBe(16);
  });

  it('omits the inset above a tab bar', () => {
    expect(getPadding({ bottomInset: 48, hasTabBar: true })).toBe(0);
  });
});
