export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation exceeded timeoutMs=${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with TimeoutError after `timeoutMs`. The underlying operation is not cancelled. */
export function applyTimeout<T>(operation: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
