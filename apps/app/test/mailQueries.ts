import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "./testApp";

export const ANY_ROW = /^(Unopened|Opened), /;

/** A row's label has the subject between commas. */
function matchRow(subject: string) {
  return { name: new RegExp(`${ANY_ROW.source}.*, ${subject}, `) };
}

export function findRow(subject: string) {
  return screen.findByRole("button", matchRow(subject));
}

export function queryRow(subject: string) {
  return screen.queryByRole("button", matchRow(subject));
}

export function getRows() {
  return screen.getAllByRole("button", { name: ANY_ROW });
}

export async function runRowAction(subject: string, actionName: string) {
  fireEvent(await findRow(subject), "accessibilityAction", {
    nativeEvent: { actionName },
  });
}

export async function pullToRefresh() {
  const [list] = screen.UNSAFE_root.findAll(
    ({ props }) => props.refreshControl !== undefined,
  );
  await act(async () => list?.props.refreshControl.props.onRefresh());
}

export async function switchMailbox(ownerName: string) {
  await pressButton(/switch mailbox$/);
  await pressButton(new RegExp(`^${ownerName}, (Your|Read)`));
}
