import type { CheckCategory, Language, PointName, WithVariants } from '@vigie/domain';

export type Wording = Record<Language, readonly [label: string, hint: string]>;

export type CategoryWording<Category extends CheckCategory> = Record<
  PointName<Category>,
  WithVariants<Wording>
>;
