/** Rejects when `call` has not settled within `timeoutMs`. It does not abort the call. */
export function enforceTimeout<Result>(call: Promise<Result>, timeoutMs: number, callee: string) {
  let timer: NodeJS.Timeout;
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = `${callee} did not respond within ${timeoutMs} ms.`;
    timer = setTimeout(() => reject(new Error(message)), timeoutMs);
  });
  return Promise.race([call, timeout]).finally(() => clearTimeout(timer));
}
