export function hasDifferentVerifiedName({ name, verifiedName }) {
  return verifiedName !== null && verifiedName !== name;
}
