import * as v from 'valibot';

/** Why a field is refused. A valibot issue's `message` is one of these, and `i18n` words it. */
export type FieldIssue =
  | 'required'
  | 'pick_one'
  | 'pick_stars'
  | 'must_accept'
  | 'proof_needed'
  | 'experience_too_high'
  | 'name_too_long'
  | 'line_too_long'
  | 'note_too_long'
  | 'needs_a_letter'
  | 'summary_too_short'
  | 'summary_too_long'
  | 'password_too_short'
  | 'password_too_long'
  | 'not_a_price'
  | 'price_excl_vat'
  | 'euros_only'
  | 'asking_too_low'
  | 'asking_too_high'
  | 'price_too_low'
  | 'above_asking'
  | 'not_a_number'
  | 'whole_number'
  | 'rate_too_low'
  | 'rate_too_high'
  | 'radius_too_low'
  | 'radius_too_high'
  | 'mileage_too_high'
  | 'reading_out_of_range'
  | 'four_digits'
  | 'year_too_low'
  | 'year_too_high'
  | 'not_a_phone'
  | 'not_a_postcode'
  | 'not_an_email'
  | 'accent_in_email'
  | 'not_a_siret'
  | 'siren_not_siret'
  | 'vat_number_not_siret'
  | 'bad_check_digit'
  | 'not_a_plate'
  | 'letter_i_o_u'
  | 'seventeen_characters'
  | 'letter_i_o_q'
  | 'no_link'
  | 'several_links'
  | 'web_links_only'
  | 'link_too_long';

export type Read<Value> = { value: Value } | { issue: FieldIssue };

/** A step of a schema that turns text into a value, or names why it cannot. */
export function reading<Value>(
  read: (text: string) => Read<Value>,
): v.RawTransformAction<string, Value> {
  return v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const result = read(dataset.value);
    if ('value' in result) return result.value;
    addIssue({ message: result.issue });
    return NEVER;
  });
}
