import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "./testApp";

const ANY_ROW = /^(Unopened|Opened), /;

/** By label, because a role query over a full list takes seconds. */
function matchRow(subject: string) {
  return new RegExp(`${ANY_ROW.source}.*, ${subject}, `);
}

export function findRow(subject: string) {
  return screen.findByLabelText(matchRow(subject));
}

export function queryRow(subject: string) {
  return screen.queryByLabelText(matchRow(subject));
}

export function getRows() {
  return screen.getAllByLabelText(ANY_ROW);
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
