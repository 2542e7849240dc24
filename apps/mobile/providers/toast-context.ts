import { createContext, use } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ApiError } from '../api/client.ts';
import { Observable } from '../storage/observable.ts';
import { StorageWriteError } from '../storage/user-storage.ts';

const TOAST_DURATION_MS = 5000;

/** A toast this new moves to the next screen, because its action started the navigation. */
const NAVIGATION_GRACE_MS = 1000;

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

/** Returns the sentence that tells the user about `error`. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof StorageWriteError) {
    return 'That wasn’t saved. Free up some space on your phone and try again.';
  }
  return 'Something went wrong. Try again.';
}

/** Holds the current toast and selects the one viewport that displays it. */
export class ToastController extends Observable {
  private toast: Toast | null = null;
  private shownAtMs = 0;
  private viewportIds: string[] = [];
  private timerId: ReturnType<typeof setTimeout> | undefined;

  readonly showToast = (toast: Toast): void => {
    clearTimeout(this.timerId);
    this.timerId = setTimeout(this.hideToast, TOAST_DURATION_MS);
    this.toast = toast;
    this.shownAtMs = Date.now();
    AccessibilityInfo.announceForAccessibility(toast.message);
    this.notifyListeners();
  };

  readonly showError = (error: unknown): void => {
    const isExpected = error instanceof ApiError || error instanceof StorageWriteError;
    if (!isExpected) console.error(error);
    this.showToast({ message: describeError(error), isError: true });
  };

  readonly hideToast = (): void => {
    this.toast = null;
    this.notifyListeners();
  };

  /** Called on each tap and keystroke, after which an earlier error may be outdated. */
  readonly hideError = (): void => {
    if (this.toast?.isError) this.hideToast();
  };

  /** The viewport registered last is topmost. Returns a function that removes `viewportId`. */
  registerViewport(viewportId: string): () => void {
    this.setViewportIds([...this.viewportIds, viewportId]);
    return () => this.setViewportIds(this.viewportIds.filter((id) => id !== viewportId));
  }

  getToast(viewportId: string): Toast | null {
    return this.viewportIds.at(-1) === viewportId ? this.toast : null;
  }

  private setViewportIds(viewportIds: string[]): void {
    this.viewportIds = viewportIds;
    if (Date.now() - this.shownAtMs > NAVIGATION_GRACE_MS) this.toast = null;
    this.notifyListeners();
  }
}

export const ToastContext = createContext<ToastController | null>(null);

export function useToasts(): ToastController {
  const controller = use(ToastContext);
  if (!controller) throw new Error('useToasts requires a ToastContext ancestor');
  return controller;
}
