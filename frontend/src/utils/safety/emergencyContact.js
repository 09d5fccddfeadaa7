/** A user cached by an earlier release has no `canTextEmergencyContact`, which counts as true. */
export function hasUnreachableContact(user) {
  return user.canTextEmergencyContact === false;
}
