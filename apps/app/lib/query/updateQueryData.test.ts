import { createQueryClient } from "./queryClient";
import { updateQueryData } from "./updateQueryData";

const queryKey = ["count"];

function setUp() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, 1, { updatedAt: 1000 });
  return queryClient;
}

test("an update keeps the time at which the data was fetched", () => {
  const queryClient = setUp();
  updateQueryData(queryClient, queryKey, () => 2);
  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    data: 2,
    dataUpdatedAt: 1000,
  });
});

test("an update keeps an invalidation", async () => {
  const queryClient = setUp();
  await queryClient.invalidateQueries({ queryKey });
  updateQueryData(queryClient, queryKey, () => 2);
  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});
