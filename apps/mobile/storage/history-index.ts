import {
  type ExerciseHistory,
  indexSessions,
  type TrainingHistory,
} from '@fettle/domain/exercise-history';
import type { SetLog, TrainingSession } from '@fettle/domain/training-records';
import { replaceEqualDeep } from '@tanstack/react-query';
import { type PartitionCache, PRELOADED_MONTH_COUNT } from './partition-cache.ts';
import { buildPartitionKey } from './partition-keys.ts';
import type { UserStorage } from './user-storage.ts';

const MANIFEST_KEY = 'history-index';

/** Increment this when `ExerciseHistory` changes. An index of another version is rebuilt. */
const INDEX_VERSION = 3;

/** Written after the values of `codes` and removed before any of them, or their records, change. */
interface Manifest {
  version: number;
  months: string[];
  codes: string[];
}

/** The history of the oldest months, which is stored so that their partitions need not be read. */
interface Archive {
  months: readonly string[];
  history: TrainingHistory;
}

const EMPTY_ARCHIVE: Archive = { months: [], history: new Map() };

function buildExerciseKey(code: string): string {
  return `${MANIFEST_KEY}:${code}`;
}

function listMonthKeys(month: string): string[] {
  return [buildPartitionKey('trainingSessions', month), buildPartitionKey('setLogs', month)];
}

/** The training history by exercise: a stored archive, extended in memory by the newest months. */
export class HistoryIndex {
  private readonly storage: UserStorage;
  private readonly partitions: PartitionCache;
  private archive = EMPTY_ARCHIVE;
  private cache: { archive: Archive; records: unknown; history: TrainingHistory } | undefined;

  constructor(storage: UserStorage, partitions: PartitionCache) {
    this.storage = storage;
    this.partitions = partitions;
  }

  /** Keeps the empty archive if the stored one is incomplete or outdated. */
  async loadArchive(): Promise<void> {
    const manifest = await this.storage.readValue<Manifest>(MANIFEST_KEY);
    if (manifest?.version !== INDEX_VERSION) return;
    const values = await this.storage.readValues<ExerciseHistory>(
      manifest.codes.map(buildExerciseKey),
    );
    const history = new Map<string, ExerciseHistory>();
    for (const code of manifest.codes) {
      const value = values.get(buildExerciseKey(code));
      if (!value?.recentEntries) return;
      history.set(code, value);
    }
    this.archive = { months: manifest.months, history };
  }

  /** Returns the partitions that `getHistory` reads. */
  listRequiredKeys(): string[] {
    return this.listMonthsAfter(this.archive).flatMap(listMonthKeys);
  }

  /** The result keeps its identity until a finished session or one of its sets changes. */
  getHistory(): TrainingHistory {
    const { archive, cache } = this;
    const records = replaceEqualDeep(
      cache?.records,
      this.listFinishedRecords(this.listMonthsAfter(archive)),
    );
    if (cache?.archive === archive && cache.records === records) return cache.history;
    const history = indexSessions(records.sessions, records.setLogs, archive.history);
    this.cache = { archive, records, history };
    return history;
  }

  /** Discards the archive if one of its months has changed. Call it before partitions are written. */
  async discardOutdatedArchive(loadPartitions: (keys: string[]) => Promise<void>): Promise<void> {
    const months = this.partitions.listMonths('trainingSessions');
    const isCurrent = this.archive.months.every(
      (month, index) =>
        month === months[index] &&
        !listMonthKeys(month).some((key) => this.partitions.isDirty(key)),
    );
    if (isCurrent) return;
    await this.storage.removeKeys([MANIFEST_KEY]);
    await loadPartitions(months.flatMap(listMonthKeys));
    this.archive = EMPTY_ARCHIVE;
  }

  /** Adds the months that a launch does not preload to the archive. No partition may be dirty. */
  async extendArchive(): Promise<void> {
    const newMonths = this.listMonthsAfter(this.archive).slice(0, -PRELOADED_MONTH_COUNT);
    if (newMonths.length === 0) return;
    const { sessions, setLogs } = this.listFinishedRecords(newMonths);
    const history = indexSessions(sessions, setLogs, this.archive.history);
    const months = [...this.archive.months, ...newMonths];

    await this.storage.removeKeys([MANIFEST_KEY]);
    for (const [code, value] of history) {
      if (value !== this.archive.history.get(code))
        await this.storage.writeValue(buildExerciseKey(code), value);
    }
    const manifest: Manifest = { version: INDEX_VERSION, months, codes: [...history.keys()] };
    await this.storage.writeValue(MANIFEST_KEY, manifest);
    this.archive = { months, history };
  }

  private listMonthsAfter({ months }: Archive): string[] {
    const lastMonth = months.at(-1) ?? '';
    return this.partitions.listMonths('trainingSessions').filter((month) => month > lastMonth);
  }

  private listFinishedRecords(months: readonly string[]): {
    sessions: TrainingSession[];
    setLogs: SetLog[];
  } {
    const sessions = this.partitions
      .listRecords('trainingSessions', months)
      .filter((session) => session.status === 'done');
    const sessionIds = new Set(sessions.map((session) => session.id));
    const setLogs = this.partitions
      .listRecords('setLogs', months)
      .filter((set) => sessionIds.has(set.sessionId));
    return { sessions, setLogs };
  }
}
