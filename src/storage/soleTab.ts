/** A phone runs one copy of the app, so there is no rival to hear from. See the web twin. */
export function claimStorage(_onClaimedElsewhere: () => void): void {}
