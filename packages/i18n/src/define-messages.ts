interface MessageTree {
  [key: string]: string | MessageTree;
}

type SameKeys<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string ? string : SameKeys<Tree[Key]>;
};

/** Keeps the two languages of an area side by side, and makes a missing translation a type error. */
export function defineMessages<const French extends MessageTree>(messages: {
  fr: French;
  en: NoInfer<SameKeys<French>>;
}): { fr: French; en: SameKeys<French> } {
  return messages;
}
