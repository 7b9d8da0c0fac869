/** The server's limit. */
export const MAX_SEARCH_QUERY_LENGTH = 200;
