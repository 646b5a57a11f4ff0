/** The time limit of a JSON request, and of the wait for each next chunk of a download. */
export const NETWORK_TIMEOUT_MS = 20_000;
