// The server refuses a longer query.
export const MAX_QUERY_LENGTH = 100;
