export type SerialQueue = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Runs tasks one at a time. A task must not await a task queued after it. */
export const createSerialQueue = (): SerialQueue => {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
};
