import { createContext, use } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ApiError } from '../api/client.ts';
import { Observable } from '../storage/observable.ts';
import { StorageWriteError } from '../storage/user-storage.ts';

const TOAST_DURATION_MS = 5000;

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
  private viewportIds: string[] = [];
  private timerId: ReturnType<typeof setTimeout> | undefined;

  readonly showToast = (toast: Toast): void => {
    clearTimeout(this.timerId);
    this.timerId = setTimeout(this.hideToast, TOAST_DURATION_MS);
    this.toast = toast;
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

  /** The viewport registered last is in front. Returns a function that removes `viewportId`. */
  registerViewport(viewportId: string): () => void {
    this.viewportIds.push(viewportId);
    this.notifyListeners();
    return () => {
      this.viewportIds = this.viewportIds.filter((id) => id !== viewportId);
      this.notifyListeners();
    };
  }

  getToast(viewportId: string): Toast | null {
    return this.viewportIds.at(-1) === viewportId ? this.toast : null;
  }
}

export const ToastContext = createContext<ToastController | null>(null);

export function useToasts(): ToastController {
  const controller = use(ToastContext);
  if (!controller) throw new Error('useToasts requires a ToastContext ancestor');
  return controller;
}
