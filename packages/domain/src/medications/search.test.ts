import { expect, test } from 'vitest';
import { medicationSchema } from '../profile/index.ts';
import { INTERNATIONAL_NAMES } from './international-names.ts';
import medicationTable from './medications.table.json' with { type: 'json' };
import { createTypedMedication, searchMedications } from './search.ts';

test.each([
  ['semaglutide', 'semaglutide'],
  ['sema', 'semaglutide'],
  ['sema\u200bglutide', 'semaglutide'],
  ['paracetamol', 'paracetamol (acetaminophen)'],
  ['salbutamol inhaler', 'salbutamol (albuterol)'],
  ['OZEM', 'Ozempic (semaglutide)'],
  ['monjaro', 'Mounjaro (tirzepatide)'],
  ['metoprolol 50mg', 'metoprolol'],
])('the query %j finds %s first', (query, expected) => {
  expect(searchMedications(query)[0]?.name).toBe(expected);
});

test.each([
  ['wegovy 0.5mg weekly', ['glp1']],
  ['Bisoprolol5mg', ['betaBlocker']],
  ['ozempick', ['glp1']],
  ['monjaro pen', ['glp1']],
  ['sémaglutide', ['glp1']],
  ['propanolol 10mg', ['betaBlocker']],
  ['GLP-1 injections', ['glp1']],
  ['beta blockers', ['betaBlocker']],
  ['fish oil', []],
  ['core vitamins', []],
])('the free text %j has the classes %j', (text, expected) => {
  expect(createTypedMedication(text).classes).toEqual(expected);
});

test('every search result is a valid profile entry', () => {
  const names = medicationTable.flatMap((row) => [row.name, ...row.brandNames]);

  const results = names.flatMap((name) => searchMedications(name));

  expect(results.filter((result) => !medicationSchema.safeParse(result).success)).toEqual([]);
});

test('every international name belongs to a listed medication', () => {
  const names = medicationTable.map((row) => row.name);

  expect(names).toEqual(expect.arrayContaining(Object.keys(INTERNATIONAL_NAMES)));
});
