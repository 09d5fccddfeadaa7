import { useState } from 'react';

import { getDevice } from '../../services/device';

/** The state of a group of checkboxes. Each change plays the selection haptic. */
export function useSelection(initialKeys = []) {
  const { haptics } = getDevice();
  const [selectedKeys, setSelectedKeys] = useState(initialKeys);

  function setSelected(key, isSelected) {
    haptics.playSelection();
    setSelectedKeys((keys) =>
      isSelected ? [...keys, key] : keys.filter((other) => other !== key),
    );
  }

  return { selectedKeys, setSelected };
}

/** `useState` for one of several options, such as filter pills, with the selection haptic. */
export function useSingleSelection(initialKey) {
  const { haptics } = getDevice();
  const [selectedKey, setSelectedKey] = useState(initialKey);

  function selectKey(key) {
    haptics.playSelection();
    setSelectedKey(key);
  }

  return [selectedKey, selectKey];
}
