import { Observable } from '../../storage/observable.ts';
import type { Connectivity } from './app-services.ts';

export class ConnectivityState extends Observable implements Connectivity {
  private hasConnection = true;

  isOnline(): boolean {
    return this.hasConnection;
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.hasConnection) return;
    this.hasConnection = isOnline;
    this.notifyListeners();
  }
}
