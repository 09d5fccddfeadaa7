import { useState } from 'react';

/** The state of a group of checkboxes. */
export function useSelection() {
  const [selectedKeys, setSelectedKeys] = useState([]);

  function setSelected(key, isSelected) {
    setSelectedKeys((keys) =>
      isSelected ? [...keys, key] : keys.filter((other) => other !== key),
    );
  }

  return { selectedKeys, setSelected };
}
