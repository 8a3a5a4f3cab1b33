import { expect, it } from 'vitest';
import { publicName } from './people';

it.each([
  ['Benali', 'Karim B.'],
  ['de La Tour', 'Karim L.'],
  ['élie', 'Karim É.'],
  ['’t Hooft', 'Karim H.'],
  ['王', 'Karim 王.'],
])('shows the last name %s by its initial', (lastName, shown) => {
  expect(publicName({ firstName: 'Karim', lastName })).toBe(shown);
});
