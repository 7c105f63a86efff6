/** Where the web build's service worker posts the percent of its files that it has kept. */
export const CACHING_CHANNEL = 'hurufi-caching';
