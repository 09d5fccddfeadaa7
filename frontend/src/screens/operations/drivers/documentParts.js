export const DOCUMENT_PARTS = ['licence', 'id', 'selfie', 'registration'];
