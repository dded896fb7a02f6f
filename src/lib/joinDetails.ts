/** Joins the non-empty `details` with a middle dot: "1 bowl · 31 g protein". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
