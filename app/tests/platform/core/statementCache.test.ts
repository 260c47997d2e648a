import { createCachingQuery } from "@/platform/core/statementCache";

const CACHE_SIZE = 100;

function createFixture() {
  const run = jest.fn(() => Promise.resolve([]));
  const finalize = jest.fn((_sql: string) => Promise.resolve());
  const prepare = jest.fn((sql: string) =>
    Promise.resolve({ run, finalize: () => finalize(sql) }),
  );
  return { query: createCachingQuery(prepare), prepare, run, finalize };
}

test("prepares a repeated statement once", async () => {
  const { query, prepare, run } = createFixture();

  await query("select ?", [1]);
  await query("select ?", [2]);

  expect(prepare).toHaveBeenCalledTimes(1);
  expect(run.mock.calls).toEqual([[[1]], [[2]]]);
});

test("finalizes the least recently used statement when it is full", async () => {
  const { query, finalize } = createFixture();
  for (let index = 0; index < CACHE_SIZE; index++) {
    await query(`select ${index}`, []);
  }
  await query("select 0", []);

  await query("select 'new'", []);

  expect(finalize.mock.calls).toEqual([["select 1"]]);
});

test("reports the error of a failed run and prepares the statement again", async () => {
  const { query, prepare, run, finalize } = createFixture();
  run.mockRejectedValueOnce(new Error("run failed"));
  finalize.mockRejectedValueOnce(new Error("finalize failed"));

  await expect(query("select 1", [])).rejects.toThrow("run failed");
  await query("select 1", []);

  expect(finalize).toHaveBeenCalledTimes(1);
  expect(prepare).toHaveBeenCalledTimes(2);
});
