import type { Powertrain } from '../car';
import { variantFor, type CategoryTemplate, type Question } from './template';
import { V1 } from './v1';

/** In working order: all that needs a cold engine comes before the static tests start it. */
export const CHECK_CATEGORIES = [
  'admin',
  'body',
  'tyres',
  'lights',
  'engine',
  'systems',
  'interior',
  'static_test',
  'road_test',
] as const;
export type CheckCategory = (typeof CHECK_CATEGORIES)[number];

export const CHECKPOINT_COUNT = 150;
export const CURRENT_CHECKLIST_VERSION = 1;

/** A booking keeps the version that it was made with, so a released one is never edited. */
const VERSIONS: Record<number, Record<CheckCategory, CategoryTemplate>> = { 1: V1 };

export type PointName<Category extends CheckCategory> = keyof (typeof V1)[Category];

type FindingsIn<Node> = Node extends readonly (infer Id)[]
  ? Extract<Id, string>
  : Node extends object
    ? { [Key in keyof Node]: FindingsIn<Node[Key]> }[keyof Node]
    : never;
export type ReadyMadeFinding = FindingsIn<typeof V1>;

export interface Checkpoint extends Question {
  /** Permanent: the category, a dot, and the point's name. */
  code: string;
  category: CheckCategory;
}

const built = new Map<string, readonly Checkpoint[]>();

export function checklistFor(version: number, car: Powertrain): readonly Checkpoint[] {
  const template = VERSIONS[version];
  if (!template) throw new RangeError(`There is no checklist version ${version}`);

  const key = `${version} ${car.fuel} ${car.gearbox}`;
  const checklist =
    built.get(key) ??
    CHECK_CATEGORIES.flatMap((category) =>
      Object.entries(template[category]).map(([name, point]) => {
        const { findings, reading, spot } = variantFor<Question>(point, car);
        return { code: `${category}.${name}`, category, findings, reading, spot };
      }),
    );
  built.set(key, checklist);
  return checklist;
}
