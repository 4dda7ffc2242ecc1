/** The server's and the browser's time at the start of every test: a Wednesday afternoon, with all stores open. */
export const START_TIME = new Date('2026-01-07T14:41:00-06:00');
