export const DOCUMENT_PARTS = ['licence', 'id', 'selfie', 'registration'];

/** Returns the parts to photograph, in order: those that the server requires, and `chosenPart`. */
export function listPartsToSubmit({ verification, rejectedParts }, chosenPart) {
  return DOCUMENT_PARTS.filter(
    (part) => verification === null || rejectedParts.includes(part) || part === chosenPart,
  );
}

/** A step is a part, 'vehicle' for the form that precedes the registration photo, or 'summary'. */
export function listSteps(parts) {
  return [
    ...parts.flatMap((part) => (part === 'registration' ? ['vehicle', part] : part)),
    'summary',
  ];
}
