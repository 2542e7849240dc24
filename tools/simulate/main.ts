import { parseArgs } from 'node:util';
import type { Figure } from './figure.ts';
import { measureNutrition } from './nutrition/index.ts';
import { measurePlanning } from './training/planning-figures.ts';
import { printMemberWeeks } from './training/print.ts';
import { measureTraining } from './training/training-figures.ts';

const SECTIONS: Record<string, () => Figure[]> = {
  training: measureTraining,
  planning: measurePlanning,
  nutrition: measureNutrition,
};

function reportSection(name: string): void {
  const measureSection = SECTIONS[name];
  if (!measureSection) {
    throw new RangeError(`section must be one of ${Object.keys(SECTIONS).join(', ')}, got ${name}`);
  }
  console.log(`\n${name}`);
  for (const { label, value, target, isMet } of measureSection()) {
    console.log(`${isMet ? 'ok  ' : 'MISS'}  ${label}: ${value} (target: ${target})`);
    if (!isMet) process.exitCode = 1;
  }
}

const { values: options, positionals: sectionNames } = parseArgs({
  allowPositionals: true,
  options: { print: { type: 'string' }, weeks: { type: 'string', default: '1,8,9,26' } },
});

if (options.print === undefined) {
  for (const name of sectionNames.length > 0 ? sectionNames : Object.keys(SECTIONS))
    reportSection(name);
} else {
  printMemberWeeks(options.print, options.weeks.split(',').map(Number));
}
