/** Phones have no arrow keys; see the web twin. `onStep` gets 1 for the next page and -1 for the one before. */
export function useArrowKeys(_onStep: (step: number) => void): void {}
