import { searchFoods } from '@fettle/domain';
import { expect, test } from 'vitest';
import queries from './food-queries.table.json' with { type: 'json' };

// The queries are model-labelled, and were written without sight of the food list.

test.each(queries)(
  'the query $query finds the everyday food first',
  ({ query, expectedPattern }) => {
    expect(searchFoods(query)[0]?.name).toMatch(new RegExp(expectedPattern, 'i'));
  },
);
