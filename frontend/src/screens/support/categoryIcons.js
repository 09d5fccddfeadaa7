export const CATEGORY_ICONS = {
  trip: 'map-pin',
  payment: 'credit-card',
  safety: 'shield',
  other: 'help-circle',
};
