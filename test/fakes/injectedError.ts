/** A failure that a test or the simulated phone caused on purpose. */
export class InjectedError extends Error {}
