/** The Cache Storage cache that holds each database, as `/<name>`, between page loads. */
export const DATABASE_CACHE_NAME = 'databases';
