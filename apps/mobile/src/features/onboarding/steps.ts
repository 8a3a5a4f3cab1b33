import type { ComponentType } from 'react';
import type { StepProps, TypedApplication } from './application-form';
import { BusinessStep } from './BusinessStep';
import { ExperienceStep } from './ExperienceStep';
import { IdentityStep } from './IdentityStep';
import { MandateStep } from './MandateStep';
import { OfferStep } from './OfferStep';
import { ProofsStep } from './ProofsStep';
import { WeekStep } from './WeekStep';

interface Step {
  Fields: ComponentType<StepProps>;
  names: (keyof TypedApplication)[];
}

export const STEPS = {
  identity: { Fields: IdentityStep, names: ['firstName', 'lastName', 'phone'] },
  business: { Fields: BusinessStep, names: ['legalName', 'siret', 'billingAddress'] },
  experience: { Fields: ExperienceStep, names: ['experienceYears', 'specialties', 'bio'] },
  offer: { Fields: OfferStep, names: ['base', 'rateBp', 'radiusKm'] },
  week: { Fields: WeekStep, names: ['weeklySlots'] },
  proofs: { Fields: ProofsStep, names: ['proofIds'] },
  mandate: { Fields: MandateStep, names: ['acceptsMandate'] },
} satisfies Record<string, Step>;

export type StepName = keyof typeof STEPS;
export const STEP_NAMES = Object.keys(STEPS) as StepName[];
