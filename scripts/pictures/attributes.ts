/** The attributes of a custom element in an art file. */
export type Attributes = Record<string, string | undefined>;
