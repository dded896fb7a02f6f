import { eq } from 'drizzle-orm';

import type { Food } from '@core/food/catalog';
import { extractSearchTerms, listDeletionVariants } from '@core/food/searchTerms';

import type { Database } from '../db/database';
import { createNotFoundError } from '../http/RequestError';
import { foods } from './tables';

const MAX_RESULT_COUNT = 20;
/** Bounds the rows that are ranked for a common term. The plainest foods come first. */
const MAX_CANDIDATE_COUNT = 80;
const MAX_TERM_COUNT = 8;
const MIN_SIMILARITY = 0.4;

const IS_SIMILAR_SQL = `
  known.term % typed.term and similarity(known.term, typed.term) >= ${MIN_SIMILARITY}`;

function buildCorrectionSql(condition: string): string {
  return `
    select known.term from food_terms known where ${condition}
    order by similarity(known.term, typed.term) + 0.2 * known.is_everyday::int desc, known.term
    limit 1`;
}

/**
 * Trigram similarity is costly per row, so it runs on the vocabulary rather than on food names,
 * and only for a term that is neither a prefix nor within one edit of a known term. A single
 * character is not a prefix, because it would rank most of the catalog.
 * `$2` is the tsquery operator between terms.
 */
const SEARCH_QUERY = {
  name: 'search_foods',
  text: `
    with corrected as materialized (
      select coalesce(
        (select typed.term from food_terms known
          where known.term ~>=~ typed.term and known.term ~<~ (typed.term || '~') limit 1),
        (${buildCorrectionSql('known.deletion_variants && typed.variants')}),
        (${buildCorrectionSql(IS_SIMILAR_SQL)})
      ) as term
      from (
        select * from jsonb_to_recordset($1) as terms(term text, variants text[]) limit ${MAX_TERM_COUNT}
      ) typed
    ), query as materialized (
      select array_agg(term) as terms,
        string_agg(concat(quote_literal(term), case when length(term) > 1 then ':*' end), $2)::tsquery
          as prefixes
      from corrected where term is not null
    ), candidates as (
      select foods.ctid as row_address from query join foods on search_vector @@ prefixes
      order by is_everyday desc, sort_order
      limit ${MAX_CANDIDATE_COUNT}
    )
    select id, name, per_100_g as "per100g", portions
    from query, candidates join foods on foods.ctid = row_address
    order by
      case when name_terms <@ terms then cardinality(name_terms) else 0 end desc,
      is_everyday desc,
      length(search_vector) - length(ts_delete(search_vector, terms)) desc,
      head_term = any(terms) desc,
      name_terms && terms desc,
      sort_order
    limit ${MAX_RESULT_COUNT}`,
};

/** Returns the foods that match every term of `query` or, if there are none, any term. */
export async function searchFoods(database: Database, query: string): Promise<Food[]> {
  const terms = extractSearchTerms(query).map((term) => ({
    term,
    variants: listDeletionVariants(term),
  }));
  if (terms.length === 0) return [];
  const selectFoods = async (operator: '&' | '|'): Promise<Food[]> =>
    (
      await database.$client.query<Food>({
        ...SEARCH_QUERY,
        values: [JSON.stringify(terms), operator],
      })
    ).rows;
  const fullMatches = await selectFoods('&');
  return fullMatches.length > 0 || terms.length === 1 ? fullMatches : selectFoods('|');
}

export async function getFood(database: Database, foodId: number): Promise<Food> {
  const { id, name, per100g, portions } = foods;
  const [food] = await database
    .select({ id, name, per100g, portions })
    .from(foods)
    .where(eq(id, foodId));
  if (!food) throw createNotFoundError('food', String(foodId));
  return food;
}
