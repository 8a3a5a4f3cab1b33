/** Something that the operator can put right. Printed as a sentence, without a stack. */
export class StartupError extends Error {}
