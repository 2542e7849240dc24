import { Observable } from './observable.ts';
import type { UserStorage } from './user-storage.ts';

const VALUE_KEY_PREFIX = 'local:';

/** Declares a JSON value that is stored on this phone only. */
export interface LocalValue<Value> {
  key: string;
  defaultValue: Value;
}

function isEmptyObject(value: unknown): boolean {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject && Object.keys(value).length === 0;
}

/** Detects a damaged value: an empty object, or one of another type than `defaultValue`. */
function isUsableValue(value: unknown, defaultValue: unknown): boolean {
  if (value === undefined || isEmptyObject(value)) return false;
  if (defaultValue === null) return true;
  return (
    typeof value === typeof defaultValue && Array.isArray(value) === Array.isArray(defaultValue)
  );
}

/** The user's values that never leave the phone. This class has no reference to the sync queue. */
export class LocalValueStore extends Observable {
  private readonly storage: UserStorage;
  private readonly values: Map<string, unknown>;

  private constructor(storage: UserStorage, values: Map<string, unknown>) {
    super();
    this.storage = storage;
    this.values = values;
  }

  static async open(storage: UserStorage, storedKeys: readonly string[]): Promise<LocalValueStore> {
    const valueKeys = storedKeys.filter((key) => key.startsWith(VALUE_KEY_PREFIX));
    return new LocalValueStore(storage, await storage.readValues(valueKeys));
  }

  getValue<Value>({ key, defaultValue }: LocalValue<Value>): Value {
    const value = this.values.get(VALUE_KEY_PREFIX + key);
    return isUsableValue(value, defaultValue) ? (value as Value) : defaultValue;
  }

  /** `getValue` returns `value` at once. The promise rejects if `value` was not persisted. */
  setValue<Value>({ key }: LocalValue<Value>, value: Value): Promise<void> {
    this.values.set(VALUE_KEY_PREFIX + key, value);
    this.notifyListeners();
    return this.storage.writeValue(VALUE_KEY_PREFIX + key, value);
  }
}
