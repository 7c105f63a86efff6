/** Only browsers reject an interrupted play; see the web twin. */
export function ignoreInterruptedPlays(): void {}
