import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { MAX_FIXED_FONT_SCALE, sizes } from '../../../theme';
import { Text } from '../Text';
import { Touchable } from './Touchable';

const ROW_HEIGHT = sizes.touchTarget;
// onMomentumScrollEnd does not fire after a drag without momentum.
const SCROLL_END_DELAY_MS = 120;

/**
 * A column of `options` (texts) with the selected one in the middle. Scrolling or tapping calls
 * `onSelect` with an index. `visibleRowCount` is odd.
 */
export function Wheel({ label, options, selectedIndex, visibleRowCount, onSelect, style }) {
  const scrollViewRef = useRef(null);
  const selectedOffset = selectedIndex * ROW_HEIGHT;

  const selectAtOffset = useDebouncedCallback((offset) => {
    const index = Math.min(Math.max(Math.round(offset / ROW_HEIGHT), 0), options.length - 1);
    if (index !== selectedIndex) {
      onSelect(index);
    }
  }, SCROLL_END_DELAY_MS);

  // Not animated, and cancels a pending selection: an outdated offset would override a tap.
  const scrollToSelection = useCallback(() => {
    selectAtOffset.cancel();
    scrollViewRef.current?.scrollTo({ y: selectedOffset, animated: false });
  }, [selectAtOffset, selectedOffset]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={label}
      nestedScrollEnabled
      showsVerticalScrollIndicator={false}
      snapToInterval={ROW_HEIGHT}
      decelerationRate="fast"
      scrollEventThrottle={16}
      onScroll={(event) => selectAtOffset(event.nativeEvent.contentOffset.y)}
      onContentSizeChange={scrollToSelection}
      style={[{ height: visibleRowCount * ROW_HEIGHT }, style]}
      contentContainerStyle={{ paddingVertical: ((visibleRowCount - 1) / 2) * ROW_HEIGHT }}
    >
      {options.map((option, index) => (
        <WheelRow
          key={option}
          label={option}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </ScrollView>
  );
}

function WheelRow({ label, isSelected, onPress }) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <Text
        variant={isSelected ? 'heading' : 'body'}
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
